// The build's output folder: the dictionary, its manifest, and a stamp that says what they came from.

import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';

import type { DictionaryManifest } from '@/models/dictionary-manifest';

import { digest } from './digest';
import { type DictionaryWord, writeDictionary } from './write-dictionary';

const DATABASE = 'dictionary.db';
const MANIFEST = 'manifest.json';
const STAMP = 'stamp.txt';

/** Replaces each file in one step, and only once the new dictionary is complete. */
export async function publish(
    outDir: string,
    words: readonly DictionaryWord[],
    about: Pick<DictionaryManifest, 'kind' | 'glossaries'>,
    fingerprint: string,
): Promise<DictionaryManifest> {
    const bytes = await toDatabaseBytes(words);
    const english = words.filter((word) => word.lang === 'en').length;
    const manifest: DictionaryManifest = {
        version: digest(bytes),
        md5: digest(bytes, 'md5'),
        bytes: bytes.length,
        ...about,
        headwords: { en: english, kn: words.length - english },
    };
    mkdirSync(outDir, { recursive: true });
    await writeFileAtomic(join(outDir, DATABASE), bytes);
    await writeFileAtomic(join(outDir, MANIFEST), `${JSON.stringify(manifest, null, 4)}\n`);
    await writeFileAtomic(join(outDir, STAMP), stampOf(outDir, fingerprint));
    return manifest;
}

/** Whether `outDir` holds the whole, unchanged output of a build with this fingerprint. */
export function isCurrent(outDir: string, fingerprint: string): boolean {
    return (
        [DATABASE, MANIFEST, STAMP].every((name) => existsSync(join(outDir, name))) &&
        readFileSync(join(outDir, STAMP), 'utf8') === stampOf(outDir, fingerprint)
    );
}

function stampOf(outDir: string, fingerprint: string): string {
    const outputs = [DATABASE, MANIFEST].map((name) => digest(readFileSync(join(outDir, name))));
    return `${digest([fingerprint, ...outputs].join())}\n`;
}

async function toDatabaseBytes(words: readonly DictionaryWord[]): Promise<Buffer> {
    const scratch = mkdtempSync(join(tmpdir(), 'dictionary-'));
    try {
        await writeDictionary(join(scratch, DATABASE), words);
        return readFileSync(join(scratch, DATABASE));
    } finally {
        rmSync(scratch, { recursive: true });
    }
}
