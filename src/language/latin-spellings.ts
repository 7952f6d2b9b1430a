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

/** `spelling:cost`, where no cost means 0 and `-` is no letter. */
// prettier-ignore
const CONSONANTS: Readonly<Record<string, string>> = {
    ಕ: 'k c:2.5 kh:3 q:3 ck:3 g:6', ಖ: 'kh k:1.5', ಗ: 'g gh:3 k:6', ಘ: 'gh g:1.5', ಙ: 'n:1 ng:1',
    ಚ: 'ch c:1', ಛ: 'ch:0.5 chh c:2', ಜ: 'j z:2.5 jh:3.5 g:4', ಝ: 'jh j:1.5 z:1.5', ಞ: 'n ny:1 gn:2 y:2',
    ಟ: 't th:3.5', ಠ: 'th t:1', ಡ: 'd dh:3.5', ಢ: 'dh d:1', ಣ: 'n',
    ತ: 't:0.4 th:0.7', ಥ: 'th t:1.7', ದ: 'd dh:1.7', ಧ: 'dh d:1.5', ನ: 'n',
    ಪ: 'p ph:3.5 f:4', ಫ: 'ph f p:2', ಬ: 'b bh:3 v:6', ಭ: 'bh b:1.5', ಮ: 'm',
    ಯ: 'y', ರ: 'r', ಱ: 'r:3', ಲ: 'l', ವ: 'v w:0.7 b:6',
    ಶ: 'sh s:1.5', ಷ: 'sh s:1.7', ಸ: 's sh:3 c:4 z:4', ಹ: 'h', ಳ: 'l lh:3', ೞ: 'l:3 zh',
    ಕ್ಷ: 'x:1', ಕ್ಸ: 'x', ಜ್ಞ: 'gn:0.5 gny:1 gy:1.5 dny:2', ಜ಼: 'z j:1', ಫ಼: 'f ph:1',
};

// prettier-ignore
const VOWELS: Readonly<Record<string, string>> = {
    ಅ: 'a aa:3.5 u:5 e:5 o:6', ಆ: 'aa a:0.7 o:4.5',
    ಇ: 'i e:3.5 ee:3 y:3', ಈ: 'ee ii i:1 e:3 ea:3',
    ಉ: 'u oo:3 o:4.5', ಊ: 'oo uu u:0.8 ou:3 o:3.5',
    ಋ: 'ru ri:0.7 r:1.5 ṛ', ಎ: 'e a:4.5 ee:4 i:5 ae:3', ಏ: 'e:0.3 ee:1.5 ae:1.5 ay:3 ey:3 ea:3 a:4.5',
    ಐ: 'ai ay:1.5 ei:2 y:2.5 i:3 ey:3', ಒ: 'o oo:4', ಓ: 'o:0.3 oo:1.5 oa:3 ou:4', ಔ: 'au ou ow:1 av:2.5 o:4',
};

/** What can only begin a syllable, or stand between two. */
// prettier-ignore
const OTHERS: Readonly<Record<string, string>> = {
    'ಂ': 'n m ṃ ṅ ñ ṇ -:6', 'ಃ': 'h ha:1 -:1.5', ' ': '_ -:1.5', '': '_:2',
    ಎ: 'ye:1 ya:3', ಏ: 'ye:1 yee:2', ಇ: 'yi:2', ಒ: 'vo:2 wo:2', ಓ: 'vo:2 wo:2', ಉ: 'vu:3 wu:3',
};

/** After a consonant: no vowel at all, or one that was left unwritten, as in "bengalur". */
const UNWRITTEN_VOWELS: Readonly<Record<string, string>> = { [VIRAMA]: '- u:4 a:5', '': '-:4', 'ು': '-:4.5' };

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

const vowels = parse(withIso(VOWELS), false);

/** What may come where no consonant is waiting for its vowel. */
export const OPENING_SPELLINGS: LatinSpelling[] = [
    ...parse(withIso(CONSONANTS, VIRAMA), true).flatMap(withDoubling),
    ...vowels,
    ...parse(withIso(OTHERS), false),
];

/** What may follow a consonant. */
export const CLOSING_SPELLINGS: LatinSpelling[] = [
    ...vowels.map((vowel) => ({ ...vowel, kannada: VOWEL_SIGNS[vowel.kannada] })),
    ...parse(UNWRITTEN_VOWELS, false),
];
