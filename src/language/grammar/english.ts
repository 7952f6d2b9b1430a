// English endings. Spelling is checked strictly, so that stoped and studys are left to near spellings.

import { PARTS_OF_SPEECH } from '@/models/entry';

import {
    COMPARISONS,
    CONTRACTIONS,
    MIXED_NOUNS,
    MIXED_VERBS,
    STRONG_NOUNS,
    STRONG_VERBS,
} from './english-irregulars';
import type { Grammar, Rule, RuleLine } from './rules';

type Kind = 'word' | 'any' | 'noun' | 'verb' | 'graded';

const ALONE = /^$/;
const VERB_PREFIX = /^(|be|for|fore|in|inter|mis|off|out|over|par|pre|re|un|under|up|with)$/;
const TAKES_S = /..[^sxzyh]$|.([^cs]h|[aeou]y|mach|arch|och)$|^(ad|up|tech)$/; // stomachs
const TAKES_ES = /.(s|x|z|ch|sh)$|[^aeiou]o$/;
const CONSONANT_END = /[^aeiou]$/;

function changes(words: string[][]): string {
    return words.flatMap(([base, ...forms]) => forms.map((form) => `${form}>${base}`)).join(' ');
}

const LINES: RuleLine<Kind>[] = [
    ['word', 's', 'noun', 1, TAKES_S],
    ['word', 's', 'verb', 1, TAKES_S],
    ['word', 'es', 'noun', 0.5, TAKES_ES], // uses is use before it is us
    ['word', 'es', 'verb', 0.5, TAKES_ES],
    ['word', 'ies>y', 'noun', 1, /.[^aeio]$/],
    ['word', 'ies>y', 'verb', 1, /.[^aeiou]$/],
    ['word', 'ed ing', 'verb', 1],
    ['word', 'ying>ie', 'verb', 1, /^(un)?[dltv]$/], // dying
    ['word', 'er est', 'graded', 0.3],
    ['word', 'men>man', 'noun', 1, /^$|.../], // policemen, but not omen
    ['word', 'ses>sis', 'noun', 0.3, /../], // crises
    ['word', 'ae>a', 'noun', 0.3, /.../], // larvae
    ['word', changes([...STRONG_VERBS, ...MIXED_VERBS]), 'verb', 1, VERB_PREFIX],
    ['word', changes(STRONG_NOUNS), 'noun', 1, /^$|.../],
    ['word', changes(MIXED_NOUNS), 'noun', 1, ALONE],
    ['word', changes([...COMPARISONS, ...CONTRACTIONS]), 'any', 1, ALONE],
    ['word', 'better>well best>well', 'any', 0.1, ALONE], // behind good
    ['word', "'s 'll 'd 've 're 'm", 'any', 1, /[a-z]$/],
    ['word', "n't", 'any', 1, /^(do|have|need|must|might|could|would|should|ought|dare)$/],
    ['word', "n't", 'word', 1, /^(is|are|was|were|does|did|has|had)$/],
    ['word', "'s s'>s", 'word', 0.5, /[a-z]$/], // children's, boys'
];

const ONSET = '([^aeiou]|[bcfgps]l|[bcdfgptw]r|s[ckmnptw]|[cstw]h|s[chpt]r|spl|thr|kn|[dt]w|s?qu)';
/** Stems whose last syllable is stressed and short: they must double its consonant. */
const MUST_DOUBLE = new RegExp(
    [
        `^(un|re(?!vel)|mis|out|over|under|up|off)?${ONSET}[aeiou][^aeiouwxy]$`, // stop, upset
        '(^o|ad|com|^e|per|sub|trans)mit$',
        '(con|de|in|pre|trans)fer$',
        '(cur|begin|forget|forbid|regret|[mosx]pel|trol|quip|quit|excel|^deter|abhor|allot|embed|annul|fulfil)$',
    ].join('|'),
);
/** Usage differs on these: travelled and traveled. */
const MAY_DOUBLE = /([^aeo][aeiou]l|ship|[cn]ap|gram|mat|fit|put|cus|bias|[aeiou][bg]|s[lt][eio]p|trap)$/;
const THREE_SYLLABLES = /^(?!un)([^aeiouy]*[aeiouy]+(?![aeiouy])){2}[^aeiouy]+([aiouy]|e.)/;

const IRREGULAR = {
    ed: new Set(STRONG_VERBS.map(([base]) => base)),
    s: new Set(STRONG_NOUNS.map(([base]) => base)),
    er: new Set(['good', 'bad', 'well', 'far', 'many', 'much']),
};

/** Undoes the doubled consonant, dropped e or changed y before -ed, -ing, -er and -est. */
function stemsBeforeVowel(rest: string, ending: string): string[] {
    const stems: string[] = [];
    const isIng = ending === 'ing';
    const single = rest.slice(0, -1);
    // hoped, argued; but seeing and dyeing keep their e
    if (/[aeiouy]/.test(rest) && !(isIng && /[eiy]$/.test(rest))) {
        stems.push(`${rest}e`);
    }
    const changesY = !isIng && /[^aeiou]y$/.test(rest);
    const dropsE = rest.endsWith('e') && !(isIng && /([eoy]e|singe|^age)$/.test(rest));
    const gainsK = rest.endsWith('ic');
    if (/[aeiouy]/.test(rest) && !changesY && !dropsE && !gainsK && !MUST_DOUBLE.test(rest)) {
        stems.push(rest);
    }
    if (single.endsWith(rest.slice(-1)) && (MUST_DOUBLE.test(single) || MAY_DOUBLE.test(single))) {
        stems.push(single);
    }
    if (!isIng && rest.endsWith('i') && CONSONANT_END.test(single)) {
        stems.push(`${single}y`);
    }
    if (rest.endsWith('ick')) {
        stems.push(single); // panicked
    }
    return stems.filter((stem) => stem.length > 2 || (isIng && /^[dg]o$/.test(stem)));
}

function stemsOf(rest: string, { ending, replacement, stem }: Rule<Kind>): string[] {
    if (stem === 'graded') {
        return stemsBeforeVowel(rest, ending).filter(
            (base) => !IRREGULAR.er.has(base) && !THREE_SYLLABLES.test(base),
        );
    }
    if (ending === 'ed' || ending === 'ing') {
        return stemsBeforeVowel(rest, ending).filter((base) => ending === 'ing' || !IRREGULAR.ed.has(base));
    }
    return ending === 's' && stem === 'noun' && IRREGULAR.s.has(rest) ? [] : [rest + replacement];
}

export const ENGLISH: Grammar<Kind> = {
    lines: LINES,
    headwords: {
        any: PARTS_OF_SPEECH,
        noun: ['noun', 'numeral'],
        verb: ['verb'],
        graded: ['adjective', 'adverb'],
    },
    keepsPartOfSpeech: ['graded'],
    toLetters: (text) => text.replace(/’/g, "'"),
    fromLetters: (letters) => letters,
    stemsOf,
};
