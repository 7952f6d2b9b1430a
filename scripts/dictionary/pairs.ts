// An English word with a Kannada translation, and what each source says for it.

import { normalizeText } from '@/language/normalize';
import type { PartOfSpeech } from '@/models/entry';

import { append } from './collections';

/** One meaning of one glossary row. */
export interface GlossaryPair {
    /** Normalized. */
    english: string;
    /** As it is shown. */
    kannada: string;
    glossary: string;
    /** Its place among the row's meanings, from 0. */
    position: number;
    pos: PartOfSpeech | null;
}

/** Where a core list gives a meaning: on which of its word's lines, and where on that line. From 0. */
export interface CorePlace {
    line: number;
    position: number;
    pos: PartOfSpeech;
    /** The meaning as the list writes it. */
    meaning: string;
}

export interface Pair {
    /** Both normalized. */
    english: string;
    kannada: string;
    kannadaSpelling: string;
    pos: PartOfSpeech | null;
    inEnglishCore?: CorePlace;
    inKannadaCore?: CorePlace;
    /** The glossaries that give it. */
    glossaries: readonly string[];
    /** Up to 1 for each of them, by how early in its row the meaning stands. */
    glossaryWeight: number;
    /** Up to 1 for a leading, plain sense of Alar's; 0 where Alar does not give it. */
    alar: number;
}

const NONE: readonly string[] = [];

export class PairTable {
    readonly byEnglish = new Map<string, Pair[]>();
    readonly byKannada = new Map<string, Pair[]>();

    /** Finds the pair, or adds one that no source supports yet. `english` is normalized. */
    obtain(english: string, kannadaSpelling: string): Pair {
        const kannada = normalizeText(kannadaSpelling);
        const found = this.byKannada.get(kannada)?.find((pair) => pair.english === english);
        if (found) {
            return found;
        }
        const pair: Pair = {
            english,
            kannada,
            kannadaSpelling,
            pos: null,
            glossaries: NONE,
            glossaryWeight: 0,
            alar: 0,
        };
        append(this.byEnglish, english, pair);
        append(this.byKannada, kannada, pair);
        return pair;
    }
}

export function isCore(pair: Pair): boolean {
    return pair.inEnglishCore !== undefined || pair.inKannadaCore !== undefined;
}

/** How strongly the public sources agree. Glossaries copy each other, so each further one counts less. */
export function support({ glossaryWeight, alar }: Pair): number {
    return Math.log2(1 + glossaryWeight) + alar + (glossaryWeight > 0 && alar > 0 ? 1 : 0);
}
