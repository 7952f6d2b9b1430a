// Turns Alar's articles into entries: keys repaired, homographs merged, cross-references resolved.

import { normalizeText } from '@/language/normalize';
import { type PartOfSpeech, PARTS_OF_SPEECH } from '@/models/entry';

import { uniqueBy } from '../collections';
import type { AlarArticle } from '../sources/read-sources';
import { type Register, registerOf, splitSenses } from './alar-definition';
import { countWords, isWellFormed, tidyKannada } from './kannada-text';

const MAX_HOPS = 3;
/** A variant spelling repeats only the first senses of the word that it points to. */
const MAX_BORROWED_SENSES = 3;
/** `= ಶಾಲಿ2 - 1 & 2.` is senses 1 and 2 of the second ಶಾಲಿ. */
const CROSS_REFERENCE =
    /^\s*(?:\([^)]*\)\s*)?(?:=|see\b|a corrupt form(?: of)?)[\s,-]*(?:(?:correctly|rightly),? )?([^\s\d.;(-][^\d.;,(-]*)(\d)?\s*(?:-([\d\s,&]+))?/;

export interface AlarSense {
    text: string;
    pos: PartOfSpeech | null;
    register: Register;
    /** Which of its word's homographs it belongs to, from 0. */
    homograph: number;
    /** Its place among its homograph's senses, from 0. */
    position: number;
    /** Reached through a cross-reference. */
    borrowed: boolean;
}

export interface AlarEntry {
    headword: string;
    senses: AlarSense[];
}

type Homograph = AlarArticle[1][number];
type Sense = Omit<AlarSense, 'homograph'>;
type Articles = Map<string, { headword: string; homographs: Homograph[] }>;

/** By normalized headword. Articles that are left without a meaning are dropped. */
export function cleanAlar(
    raw: readonly AlarArticle[],
    proofread: (text: string) => string,
): Map<string, AlarEntry> {
    const articles: Articles = new Map();
    for (const [key, homographs] of raw) {
        const headword = repairKey(key);
        if (isWellFormed(headword) && countWords(headword) <= 4) {
            const article = articles.get(normalizeText(headword)) ?? { headword, homographs: [] };
            article.homographs.push(
                ...homographs.map(({ type, defs }) => ({ type, defs: defs.map(proofread) })),
            );
            articles.set(normalizeText(headword), article);
        }
    }
    const entries = new Map<string, AlarEntry>();
    for (const [key, { headword, homographs }] of articles) {
        const senses = homographs.flatMap((article, homograph) =>
            sensesOf(article, articles, MAX_HOPS).map((sense) => ({ ...sense, homograph })),
        );
        if (senses.length > 0) {
            entries.set(key, { headword, senses: uniqueBy(senses, ({ text }) => text) });
        }
    }
    return entries;
}

/** Drops a homograph's number, and the brackets round an optional ending: ಅಗುತುಕೊ(ಳ್ಳು). */
function repairKey(key: string): string {
    return tidyKannada(key.replace(/್\([^)]*\)/, '್').replace(/[()]|[\d.,;\s]+$/g, ''));
}

function sensesOf({ type, defs }: Homograph, articles: Articles, hopsLeft: number): Sense[] {
    return defs.flatMap((definition, position) => {
        const reference = CROSS_REFERENCE.exec(definition);
        if (reference && (definition.trimStart().startsWith('=') || /^[\u0C80-\u0CFF]/.test(reference[1]))) {
            return hopsLeft === 0 ? [] : follow(reference, type, articles, hopsLeft - 1);
        }
        const about = { pos: toPartOfSpeech(type), register: registerOf(definition), position };
        return splitSenses(definition).map((text) => ({ text, ...about, borrowed: false }));
    });
}

function follow(reference: RegExpExecArray, type: string, articles: Articles, hopsLeft: number): Sense[] {
    const [, word, homographNumber, senseNumbers = ''] = reference;
    const all = articles.get(normalizeText(tidyKannada(word)))?.homographs ?? [];
    const homograph = all[Number(homographNumber) - 1] ?? all.find((other) => other.type === type) ?? all[0];
    if (!homograph) {
        return [];
    }
    const wanted = senseNumbers.match(/\d+/g)?.map(Number) ?? [];
    const chosen = homograph.defs.filter((_, index) => wanted.includes(index + 1));
    return sensesOf(chosen.length > 0 ? { ...homograph, defs: chosen } : homograph, articles, hopsLeft)
        .slice(0, MAX_BORROWED_SENSES)
        .map((sense) => ({ ...sense, borrowed: true }));
}

function toPartOfSpeech(type: string): PartOfSpeech | null {
    return type === 'prefix' || type === 'suffix'
        ? 'affix'
        : (PARTS_OF_SPEECH.find((pos) => pos === type) ?? null);
}
