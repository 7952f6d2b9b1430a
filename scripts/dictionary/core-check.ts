// Checks each pair of the core list against the public sources.

import { normalizeText } from '@/language/normalize';
import { LANGUAGES } from '@/models/entry';

import type { Ranking } from './ranking';

export interface CheckedPair {
    /** `file:line` in the core list. */
    place: string;
    english: string;
    kannada: string;
    confirmed: boolean;
}

/** A pair is confirmed if a glossary gives it, or Alar's definition of the Kannada uses the English. */
export function checkCoreList({ core, alar, english, kannada, pairs }: Ranking): CheckedPair[] {
    function isConfirmed(englishWord: string, kannadaWord: string): boolean {
        const spellings = [englishWord, english.otherSpelling.get(englishWord) ?? englishWord];
        // ಸುಂದರವಾದ is confirmed by what the sources say of ಸುಂದರ.
        return [
            kannadaWord,
            kannadaWord.replaceAll(' ', ''),
            ...kannada.basesOf(kannadaWord).slice(0, 1),
        ].some(
            (form) =>
                pairs.byKannada
                    .get(form)
                    ?.some(
                        (pair) =>
                            spellings.includes(pair.english) && (pair.alar > 0 || pair.glossaries.length > 0),
                    ) ||
                alar.get(form)?.senses.some(({ text }) => spellings.some((word) => usesWord(text, word))),
        );
    }

    return LANGUAGES.flatMap((lang) =>
        core[lang].flatMap(({ word, meanings, place }) =>
            meanings.map((meaning) => {
                const [en, kn] = lang === 'en' ? [word, meaning] : [meaning, word];
                return {
                    place,
                    english: en,
                    kannada: kn,
                    confirmed: isConfirmed(normalizeText(en), normalizeText(kn)),
                };
            }),
        ),
    );
}

/** "the" and "of" are in most definitions, and confirm nothing. */
function usesWord(definition: string, word: string): boolean {
    const isFiller = /^(?:.{1,2}|the|and|for|any|one|not|that|with|from|which|being)$/.test(word);
    return !isFiller && ` ${definition.toLowerCase().replace(/[^a-z'-]+/g, ' ')} `.includes(` ${word} `);
}
