// Turns the core list and the sources into the dictionary's words. Without sources it gives the starter.

import { cleanAlar } from './clean/alar-entries';
import { type CheckedPair, checkCoreList } from './core-check';
import { countEnglish } from './english/frequencies';
import { chooseEnglishHeadwords } from './english/headwords';
import { loadEnglishLexicon } from './english/lexicon';
import { meaningsOfEnglish } from './english/meanings';
import { createProofreader } from './english/proofreader';
import { toFrequency } from './frequencies';
import { gatherPairs } from './gather-pairs';
import { countKannada, estimateFromEnglish } from './kannada/frequencies';
import { chooseKannadaHeadwords } from './kannada/headwords';
import { createKannadaLexicon } from './kannada/lexicon';
import { meaningsOfKannada } from './kannada/meanings';
import type { Ranking } from './ranking';
import type { CoreList } from './sources/core-list';
import type { Sources } from './sources/read-sources';
import type { DictionaryWord } from './write-dictionary';

export interface Compiled {
    words: DictionaryWord[];
    corePairs: CheckedPair[];
}

export function compile(
    core: CoreList,
    sources: Sources,
    vulgar: ReadonlySet<string>,
    report: (step: string) => void,
): Compiled {
    report('Cleaning the entries');
    const english = loadEnglishLexicon(core.en, sources.writtenEnglish);
    const alar = cleanAlar(sources.alar, createProofreader(english));
    const kannada = createKannadaLexicon(core, alar, sources.writtenKannada);

    report('Pairing the words');
    const evidence = { core, alar, english, kannada };
    const { pairs, headwordsIn } = gatherPairs(evidence, sources);
    const englishWords = chooseEnglishHeadwords(english, pairs);
    const kannadaWords = chooseKannadaHeadwords(kannada, pairs);

    report('Counting their forms');
    const englishCounts = countEnglish(english, new Set(englishWords.keys()));
    const kannadaCounts = countKannada(
        kannada.counts,
        kannadaWords,
        estimateFromEnglish(pairs, englishCounts),
    );

    report('Ordering the meanings');
    const ranking: Ranking = {
        ...evidence,
        pairs,
        headwordsIn,
        englishWords,
        kannadaWords,
        englishCounts,
        kannadaCounts,
    };
    const words = [...englishEntries(ranking, vulgar), ...kannadaEntries(ranking, vulgar)];
    return { words: words.filter(({ senses }) => senses.length > 0), corePairs: checkCoreList(ranking) };
}

function englishEntries(ranking: Ranking, vulgar: ReadonlySet<string>): DictionaryWord[] {
    const { wordNet, otherSpelling, spell } = ranking.english;
    return Array.from(ranking.englishWords, ([word, pairs]) => ({
        lang: 'en',
        headword: spell(word),
        frequency: toFrequency({ lang: 'en', word, pairs, count: ranking.englishCounts.get(word) }, vulgar),
        senses: meaningsOfEnglish(pairs, ranking),
        antonyms: [word, otherSpelling.get(word) ?? word].flatMap(
            (spelling) => wordNet.get(spelling)?.antonyms ?? [],
        ),
    }));
}

function kannadaEntries(ranking: Ranking, vulgar: ReadonlySet<string>): DictionaryWord[] {
    return Array.from(ranking.kannadaWords, ([word, { spelling }]) => {
        const pairs = ranking.pairs.byKannada.get(word) ?? [];
        return {
            lang: 'kn',
            headword: spelling,
            frequency: toFrequency(
                { lang: 'kn', word, pairs, count: ranking.kannadaCounts.get(word) },
                vulgar,
            ),
            senses: meaningsOfKannada(word, ranking),
        };
    });
}
