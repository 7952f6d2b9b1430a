// Splits the glossaries' rows into pairs of one English term and one Kannada meaning, as they are spelled.

import { normalizeText } from '@/language/normalize';
import { PARTS_OF_SPEECH } from '@/models/entry';

import { groupBy } from '../collections';
import type { EnglishLexicon } from '../english/lexicon';
import type { GlossaryPair } from '../pairs';
import type { GlossaryRow } from '../sources/read-sources';
import { splitEnglishCell, splitKannadaCell } from './glossary-cells';
import { countWords } from './kannada-text';
import { isTransliteration } from './transliteration';

export function splitRows(rows: readonly GlossaryRow[], lexicon: EnglishLexicon): GlossaryPair[] {
    const given = new Set(rows.map((row) => normalizeText(row.english)));

    /** An index lists "Forest, reserved" under its noun. Other commas part synonyms. */
    function areSynonyms(first: string, second: string): boolean {
        const [a, b] = [first, second].map(normalizeText);
        if (given.has(`${b} ${a}`) || lexicon.isLemma(`${b} ${a}`) || b === 'to') {
            return false;
        }
        const shareWord = a.split(' ').some((word) => b.split(' ').includes(word));
        return shareWord || a.slice(0, 4) === b.slice(0, 4) || (countWords(a) > 1 && countWords(b) > 1);
    }

    function termsOf(cell: string): string[] {
        return splitEnglishCell(cell, areSynonyms)
            .filter((term) => !isAbbreviation(term, lexicon))
            .map(normalizeText);
    }

    const pairs: GlossaryPair[] = [];
    const otherNames: { name: string; sameAs: string; glossary: string }[] = [];
    for (const { glossary, english, kannada, grammar } of rows) {
        const pos = PARTS_OF_SPEECH.find((part) => part === grammar.trim()) ?? null;
        for (const term of termsOf(english)) {
            splitKannadaCell(kannada, countWords(term)).forEach((meaning, position) => {
                pairs.push({ english: term, kannada: meaning, glossary, position, pos });
            });
            // "Allium cepa (onion)" and "Onion (Allium cepa)" each name one plant twice.
            for (const name of termsOf(/\(([^(),]+)\)\s*$/.exec(english)?.[1] ?? '')) {
                if (lexicon.isSpecies(term) !== lexicon.isSpecies(name)) {
                    otherNames.push({ name, sameAs: term, glossary });
                }
            }
            // "air potato: Dioscorea bulbifera" refers to that row for its Kannada.
            if (/^[A-Z][a-z]+ [a-z]+\s*$/.test(kannada)) {
                otherNames.push({ name: term, sameAs: normalizeText(kannada), glossary });
            }
        }
    }

    const byTerm = groupBy(pairs, ({ english }) => english);
    const borrowed = otherNames.flatMap(({ name, sameAs, glossary }) =>
        (byTerm.get(sameAs) ?? [])
            .filter((pair) => pair.glossary === glossary && !isTransliteration(sameAs, pair.kannada))
            .map((pair) => ({ ...pair, english: name, position: pair.position + 1 })),
    );
    return [...pairs, ...borrowed];
}

/** "WHO" and "RAM" would lend their meanings to who and ram. */
function isAbbreviation(term: string, lexicon: EnglishLexicon): boolean {
    return /^[A-Z]{1,4}$/.test(term) && lexicon.spell(term.toLowerCase()) !== term;
}
