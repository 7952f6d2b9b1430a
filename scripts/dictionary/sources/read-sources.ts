// Reads the public sources into plain records, as they come. Cleaning them is clean/'s job.

import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { SourceFile } from './locate';
import { type Counts, readCounts } from './word-counts';

/** A headword of Alar with one object for each homograph and part of speech. */
export type AlarArticle = [key: string, homographs: { type: string; defs: string[] }[]];

export interface GlossaryRow {
    /** The file that it is from. */
    glossary: string;
    english: string;
    kannada: string;
    grammar: string;
}

export interface Sources {
    alar: AlarArticle[];
    glossaries: GlossaryRow[];
    writtenEnglish: Counts;
    writtenKannada: Counts;
}

/** What the starter dictionary is compiled with. */
export const NO_SOURCES: Sources = {
    alar: [],
    glossaries: [],
    writtenEnglish: new Map(),
    writtenKannada: new Map(),
};

export function isGlossary({ file }: SourceFile): boolean {
    return file.startsWith('padakanaja/');
}

export function readSources(folder: string, files: readonly SourceFile[]): Sources {
    const under = (prefix: string): string[] =>
        files.filter(({ file }) => file.startsWith(prefix)).map(({ file }) => join(folder, file));
    return {
        alar: under('alar/').flatMap(readAlarChunk),
        glossaries: files.filter(isGlossary).flatMap(({ file }) => readGlossary(folder, file)),
        writtenEnglish: readCounts(under('symspell-en/')[0]),
        writtenKannada: readCounts(under('leipzig-kn/')[0]),
    };
}

function readAlarChunk(path: string): AlarArticle[] {
    return Object.entries(JSON.parse(readFileSync(path, 'utf8')) as Record<string, AlarArticle[1]>);
}

function readGlossary(folder: string, glossary: string): GlossaryRow[] {
    // Column order differs between files. Each heading ends with its English name in brackets.
    const rows = parse<Record<string, string>>(readFileSync(join(folder, glossary)), {
        bom: true,
        columns: (headings: string[]) => headings.map((heading) => heading.replace(/.*\((.*)\)/, '$1')),
    });
    return rows.map((row) => ({
        glossary,
        english: row['English Word'],
        kannada: row['Kannada Meaning'],
        grammar: row.Grammer ?? '',
    }));
}
