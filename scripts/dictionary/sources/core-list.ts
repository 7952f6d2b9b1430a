// Reads our own word lists in data/core: `word<TAB>part of speech<TAB>meaning, meaning`.

import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

import { type Lang, otherLanguage, type PartOfSpeech, PARTS_OF_SPEECH } from '@/models/entry';

export interface CoreLine {
    word: string;
    pos: PartOfSpeech;
    /** Best first. */
    meanings: string[];
    /** `file:line`, for messages. */
    place: string;
}

/** The lines whose words are of each language, in the files' order. */
export type CoreList = Record<Lang, CoreLine[]>;

const TEXT: Record<Lang, z.ZodString> = {
    en: z.string().regex(/^[\p{Script=Latin}\d(-][\p{Script=Latin}\d '’.?!()/-]*$/u, 'expected English'),
    kn: z.string().regex(/^-?[\u0C85-\u0CB9][\u0C80-\u0CFF\u200C\u200D ?!.-]*$/, 'expected Kannada'),
};

/** Throws on the first malformed line, naming its file and number. */
export function readCoreList(dataDir: string): CoreList {
    return { en: readFolder(dataDir, 'en'), kn: readFolder(dataDir, 'kn') };
}

function readFolder(dataDir: string, lang: Lang): CoreLine[] {
    const folder = join(dataDir, 'core', lang);
    const names = existsSync(folder) ? readdirSync(folder).filter((name) => name.endsWith('.tsv')) : [];
    return names.sort().flatMap((name) => readFile(join(folder, name), lang));
}

function readFile(path: string, lang: Lang): CoreLine[] {
    const Line = z.object({
        word: TEXT[lang],
        pos: z.enum(PARTS_OF_SPEECH),
        meanings: z.array(TEXT[otherLanguage(lang)]),
    });
    return readFileSync(path, 'utf8')
        .normalize('NFC')
        .split('\n')
        .flatMap((text, index) => {
            if (text.trim() === '' || text.startsWith('#')) {
                return [];
            }
            const place = `${path}:${index + 1}`;
            const cells = text.split('\t').map((cell) => cell.trim());
            if (cells.length !== 3) {
                throw new Error(
                    `${place}: expected a word, its part of speech and its meanings, between tabs.`,
                );
            }
            const line = Line.safeParse({
                word: cells[0],
                pos: cells[1],
                meanings: cells[2].split(/\s*,\s*/),
            });
            if (!line.success) {
                throw new Error(`${place}: ${z.prettifyError(line.error)}`);
            }
            return [{ ...line.data, place }];
        });
}
