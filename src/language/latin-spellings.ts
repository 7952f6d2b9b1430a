// How people write Kannada in Latin letters. A cost is about minus the logarithm of a spelling's chance.

import { VIRAMA, VOWEL_SIGNS } from './kannada-script';
import { romanize } from './romanize';

export interface LatinSpelling {
    /** Empty where the letter is not written. */
    latin: string;
    /** Empty for the vowel that a consonant carries by itself. */
    kannada: string;
    cost: number;
    /** Whether it ends in a consonant, which a vowel or a virama must follow. */
    needsVowel: boolean;
}

/**
 * `spelling:cost`, where no cost means 0, `-` is no letter and `_` a space. The dearer spellings are
 * mostly English ones, which people keep for loans: ನರ್ಸರಿ as "nursery".
 */
// prettier-ignore
const CONSONANTS: Readonly<Record<string, string>> = {
    ಕ: 'k c:2.5 kh:3 q:3 ck:2.5 ch:4 cq:4 g:6', ಖ: 'kh k:1.5', ಗ: 'g gh:3 k:6', ಘ: 'gh g:1.5', ಙ: 'n:1 ng:1',
    ಚ: 'ch c:1.5 chh:2.5 t:6', ಛ: 'ch:0.5 chh c:2', ಜ: 'j z:2 jh:3.5 g:3 s:4 dg:3', ಝ: 'jh j:1.5 z:1.5',
    ಞ: 'n ny:1 gn:2 y:2',
    ಟ: 't th:3', ಠ: 'th t:1', ಡ: 'd dh:3.5', ಢ: 'dh d:1', ಣ: 'n nh:4',
    ತ: 't:0.3 th:0.6', ಥ: 'th t:2', ದ: 'd dh:2.2 th:5', ಧ: 'dh d:1.3', ನ: 'n',
    ಪ: 'p ph:3.5 f:4', ಫ: 'ph f p:2', ಬ: 'b bh:3 v:6', ಭ: 'bh b:1.5', ಮ: 'm',
    ಯ: 'y', ರ: 'r', ಱ: 'r:3', ಲ: 'l', ವ: 'v w:0.7 b:6 u:4 wh:3',
    ಶ: 'sh s:0.9 ti:3 si:4 ch:5', ಷ: 'sh s:1.5 ti:3 si:4 ch:5', ಸ: 's sh:3 c:3 z:4', ಹ: 'h', ಳ: 'l lh:3',
    ೞ: 'l:3 zh', ಚ್ಚ: 'chh:1', ಹ್ನ: 'nh:1',
    ಕ್ಷ: 'x:1', ಕ್ಸ: 'x', ಜ್ಞ: 'gn:0.5 gny:1 gy:1.5 dny:2 jgn:1', ಜ಼: 'z j:1', ಫ಼: 'f ph:1',
};

// prettier-ignore
const VOWELS: Readonly<Record<string, string>> = {
    ಅ: 'a aa:3 u:4.2 e:4.2 o:4.2 i:5 ou:5 ai:5', ಆ: 'aa a:0.4 o:2.5 au:3 aw:3 oo:5',
    ಇ: 'i e:3 ee:3 ii:3 y:2.5 ie:4 ey:4', ಈ: 'ee ii:1 i:0.3 e:2.5 ea:2.5 ie:3 y:4',
    ಉ: 'u oo:3 uu:3 o:4.5', ಊ: 'oo uu:1 u:0.3 ou:3 o:3.5 ew:4',
    ಋ: 'ru ri:0.7 r:1.5 ra:1 ṛ', ಎ: 'e a:4.5 ee:3 i:5 ae:2.5 ea:4',
    ಏ: 'e:0.3 ee:1.1 ae:1.5 ay:3 ey:3 ea:3 a:3 ai:3', ಐ: 'ai ay:1.5 ei:2 y:2.5 i:2 ey:3 igh:2 aai:2',
    ಒ: 'o oo:3', ಓ: 'o:0.3 oo:1 oa:2.5 ou:4 ow:3', ಔ: 'au ou ow:1 av:2.5 ov:3 o:4',
};

/** What can only begin a syllable, or stand between two. */
// prettier-ignore
const OTHERS: Readonly<Record<string, string>> = {
    'ಂ': 'n m ṃ ṅ ñ ṇ -:6', 'ಃ': 'h ha:1 -:1.5', ' ': '_ -:1.5', '': '_:2', ಆ್ಯ: 'a:1.5 āya',
    ಎ: 'ye:1 ya:3', ಏ: 'ye:1 yee:2', ಇ: 'yi:2', ಒ: 'vo:2 wo:2', ಓ: 'vo:2 wo:2', ಉ: 'vu:3 wu:3',
    ಯು: 'u:3', ಯೂ: 'u:3', ಯ: 'a:3 o:5 u:5', ಯಾ: 'a:3 aa:3', ಯೋ: 'o:3', ಯಿ: 'i:2', ಯ್: 'i:2',
};

/** What can only follow a consonant: no vowel, an unwritten one ("bengalur"), or English's a and u. */
// prettier-ignore
const AFTER_CONSONANT: Readonly<Record<string, string>> = {
    [VIRAMA]: '- e:2.5 u:3.5 a:4.5', '': '-:4', 'ು': '-:4.5', '್ಯಾ': 'a:2 aa:2.5 ae:2.5', '್ಯೂ': 'u:3 ew:3', '್ಯು': 'u:3',
};

/** Any vowel may be typed for any other. */
const STRAY_VOWEL_COST = 7;
const SINGLE_FOR_DOUBLE = 2.5;
const DOUBLE_FOR_SINGLE = 3;

function parse(table: Readonly<Record<string, string>>, needsVowel: boolean): LatinSpelling[] {
    return Object.entries(table).flatMap(([kannada, line]) =>
        line.split(' ').map((item) => {
            const [latin, cost = 0] = item.replace('-', '').replace('_', ' ').split(':');
            return { latin, kannada, cost: Number(cost), needsVowel };
        }),
    );
}

/** Adds the app's own romanization of each letter, so that it can be pasted back. */
function withIso(table: Readonly<Record<string, string>>, ending = ''): Record<string, string> {
    return Object.fromEntries(
        Object.entries(table).map(([kannada, line]) => {
            const iso = romanize(kannada + ending);
            return [kannada, /^[a-z ]*$/.test(iso) ? line : `${line} ${iso}`];
        }),
    );
}

/** A consonant's spelling, and its spellings where doubling is miscounted: "hali" for ಹಳ್ಳಿ. */
function withDoubling(spelling: LatinSpelling): LatinSpelling[] {
    const { latin, kannada, cost } = spelling;
    // An aspirate doubles with its plain partner, the letter before it: ದ್ಧ.
    const plain = 'ಖಘಛಝಠಢಥಧಫಭ'.includes(kannada) ? String.fromCharCode(kannada.charCodeAt(0) - 1) : kannada;
    return [
        spelling,
        { ...spelling, kannada: plain + VIRAMA + kannada, cost: cost + SINGLE_FOR_DOUBLE },
        { ...spelling, latin: latin[0] + latin, cost: cost + DOUBLE_FOR_SINGLE },
    ];
}

const vowels = [
    ...parse(withIso(VOWELS), false),
    ...[...'aeiou'].flatMap((latin) =>
        Object.keys(VOWELS).map((kannada) => ({ latin, kannada, cost: STRAY_VOWEL_COST, needsVowel: false })),
    ),
];

/** What may come where no consonant is waiting for its vowel. */
export const OPENING_SPELLINGS: LatinSpelling[] = [
    ...parse(withIso(CONSONANTS, VIRAMA), true).flatMap(withDoubling),
    ...vowels,
    ...parse(withIso(OTHERS), false),
];

/** What may follow a consonant. */
export const CLOSING_SPELLINGS: LatinSpelling[] = [
    ...vowels.map((vowel) => ({ ...vowel, kannada: VOWEL_SIGNS[vowel.kannada] })),
    ...parse(AFTER_CONSONANT, false),
];
