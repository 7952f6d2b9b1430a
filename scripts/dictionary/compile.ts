// Turns the core list and the sources into the dictionary's words. Without sources it gives the starter.

import { cleanAlar } from './clean/alar-entries';
import { countWords } from './clean/kannada-text';
import { memoize } from './collections';
import { countEnglish } from './english/frequencies';
import { isWordOrTerm, inflectedFrom } from './english/headwords';
import { loadEnglishLexicon } from './english/lexicon';
import { createProofreader } from './english/typos';
import { toFrequency } from './frequencies';
import { type Evidence, gatherPairs } from './gather-pairs';
import { countKannada } from './kannada/frequencies';
import { isKannadaHeadword } from './kannada/headwords';
import { createKannadaLexicon, type KannadaWord } from './kannada/lexicon';
import { meaningsOfEnglish, meaningsOfKannada, type Ranking } from './meanings';
import { isCore, type Pair, type PairTable } from './pairs';
import type { CoreList } from './sources/core-list';
import type { Sources } from './sources/read-sources';
import type { DictionaryWord } from './write-dictionary';

export interface Compiled {
    words: DictionaryWord[];
    ranking: Ranking;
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
    const evidence = {
        core,
        alar,
        english,
        kannada: createKannadaLexicon(core, alar, sources.writtenKannada),
    };

    report('Pairing the words');
    const gathered = gatherPairs(evidence, sources.glossaries);
    const englishWords = chooseEnglish(gathered.pairs, evidence);
    const kannadaWords = chooseKannada(gathered.pairs, evidence);

    report('Counting their forms');
    const englishCounts = countEnglish(english, new Set(englishWords.keys()));
    const kannadaCounts =
        sources.writtenKannada.size > 0
            ? countKannada(evidence.kannada, kannadaWords, confirmedKannada(gathered.pairs))
            : inheritCounts(gathered.pairs, englishCounts);

    report('Ordering the meanings');
    const kannadaTarget = memoize((meaning) =>
        kannadaWords.has(meaning) ? meaning : evidence.kannada.basesOf(meaning)[0],
    );
    const ranking = { ...evidence, ...gathered, englishCounts, kannadaCounts, kannadaTarget };
    const words: DictionaryWord[] = [];
    for (const [word, pairs] of englishWords) {
        words.push({
            lang: 'en',
            headword: english.spell(word),
            frequency: toFrequency(word, englishCounts.get(word), pairs, vulgar),
            senses: meaningsOfEnglish(pairs, ranking),
            antonyms: english.wordNet.get(word)?.antonyms,
        });
    }
    for (const [word, { spelling }] of kannadaWords) {
        words.push({
            lang: 'kn',
            headword: spelling,
            frequency: toFrequency(
                word,
                kannadaCounts.get(word),
                gathered.pairs.byKannada.get(word) ?? [],
                vulgar,
            ),
            senses: meaningsOfKannada(word, ranking),
        });
    }
    return { words: words.filter(({ senses }) => senses.length > 0), ranking };
}

/** Each English headword with its pairs. British and American spellings share theirs. */
function chooseEnglish({ byEnglish }: PairTable, { english }: Evidence): Map<string, Pair[]> {
    const headwords = new Map<string, Pair[]>();
    for (const [word, pairs] of byEnglish) {
        // The Kannada core list may explain a word by a phrase or a form, which is no headword for that.
        const isExplanation =
            !english.isLemma(word) && pairs.every((pair) => pair.inKannadaCore && pair.glossaries.size === 0);
        if (
            isExplanation ||
            countWords(word) > 4 ||
            !isWordOrTerm(english, word) ||
            inflectedFrom(english, word)
        ) {
            continue;
        }
        const other = english.otherSpelling.get(word);
        const others = other === undefined ? [] : (byEnglish.get(other) ?? []);
        headwords.set(word, [...pairs, ...others]);
        if (other !== undefined && others.length === 0) {
            headwords.set(other, pairs);
        }
    }
    return headwords;
}

function chooseKannada({ byKannada }: PairTable, { kannada }: Evidence): Map<string, KannadaWord> {
    const headwords = new Map<string, KannadaWord>();
    for (const word of new Set([...kannada.words.keys(), ...byKannada.keys()])) {
        const pairs = byKannada.get(word) ?? [];
        if (isKannadaHeadword(kannada, word, pairs)) {
            headwords.set(
                word,
                kannada.words.get(word) ?? {
                    spelling: pairs[0].kannadaSpelling,
                    core: false,
                    frequency: kannada.counts.get(word) ?? 0,
                    partsOfSpeech: [],
                },
            );
        }
    }
    return headwords;
}

function confirmedKannada({ byKannada }: PairTable): Set<string> {
    const isAgreed = ({ alar, glossaries }: Pair): boolean => glossaries.size >= (alar > 0 ? 1 : 3);
    return new Set([...byKannada].filter(([, pairs]) => pairs.some(isAgreed)).map(([word]) => word));
}

/** With no Kannada corpus, a word is about as common as the English that it is the first choice for. */
function inheritCounts(
    { byKannada }: PairTable,
    englishCounts: ReadonlyMap<string, number>,
): Map<string, number> {
    function share(pair: Pair): number {
        const { line, position } = pair.inEnglishCore ?? { line: 1, position: 1 };
        return (englishCounts.get(pair.english) ?? 0) / 4 ** (line + position);
    }
    return new Map(
        [...byKannada].map(([word, pairs]) => [word, Math.max(...pairs.filter(isCore).map(share))]),
    );
}
