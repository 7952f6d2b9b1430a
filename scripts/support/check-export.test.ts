import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { DictionaryManifest } from '@/models/dictionary-manifest';
import { newTestFolder } from '@/testing/folders';

import { digest } from '../dictionary/digest';
import { findExportFaults, FONTS } from './check-export';

const MANIFEST = { version: digest('words') } as DictionaryManifest;

function wholeExport() {
    const folder = newTestFolder();
    mkdirSync(join(folder, 'assets'));
    writeFileSync(join(folder, 'assets/words'), 'words');
    writeFileSync(join(folder, 'metadata.json'), '{}');
    FONTS.forEach((font, index) => copyFileSync(require.resolve(font), join(folder, `assets/${index}`)));
    return folder;
}

test('an export with the dictionary and our fonts passes', () => {
    expect(findExportFaults(wholeExport(), MANIFEST)).toEqual([]);
});

test('another dictionary, a missing font and a stray font are each reported', () => {
    const folder = wholeExport();
    writeFileSync(join(folder, 'assets/words'), 'other words');
    rmSync(join(folder, 'assets/0'));
    copyFileSync(require.resolve(FONTS[0].replaceAll('400Regular', '100Thin')), join(folder, 'stray'));

    expect(findExportFaults(folder, MANIFEST)).toEqual([
        'It lacks the dictionary.',
        `It lacks ${FONTS[0]}.`,
        'It holds a font that the app does not use: stray',
    ]);
});
