// Latin letters as Kannada, letter for letter and with no dictionary, so that any word can be written.
// The search's table of spellings cannot serve: it leaves t, d, n, "ru" and "ha" for a dictionary to settle.

import { ANUSVARA, isConsonant, VIRAMA, VISARGA, VOWEL_SIGNS } from './kannada-script';
import { KEY_PAGES } from './key-layout';
import { romanize } from './romanize';

/** Everyday spellings, and capitals for the letters that ISO 15919 marks with a dot or a bar. */
// prettier-ignore
const EVERYDAY: Readonly<Record<string, string>> = {
    aa: 'ಆ', ee: 'ಈ', ii: 'ಈ', oo: 'ಊ', uu: 'ಊ', ae: 'ಏ', oa: 'ಓ', ou: 'ಔ', ow: 'ಔ',
    ch: 'ಚ', chh: 'ಛ', sh: 'ಶ', ksh: 'ಕ್ಷ', jn: 'ಜ್ಞ', f: 'ಫ', q: 'ಕ', w: 'ವ', x: 'ಕ್ಸ', z: 'ಜ',
    A: 'ಆ', I: 'ಈ', U: 'ಊ', R: 'ಋ', Ru: 'ಋ', E: 'ಏ', O: 'ಓ', M: ANUSVARA, H: VISARGA,
    T: 'ಟ', Th: 'ಠ', D: 'ಡ', Dh: 'ಢ', N: 'ಣ', L: 'ಳ', S: 'ಷ', Sh: 'ಷ',
};

const CONSONANTS = [...KEY_PAGES.flat().join('')].filter(isConsonant);

const LETTERS: Readonly<Record<string, string>> = {
    ...Object.fromEntries(CONSONANTS.map((letter) => [romanize(letter + VIRAMA), letter])),
    ...Object.fromEntries(
        [...Object.keys(VOWEL_SIGNS), ANUSVARA, VISARGA].map((letter) => [romanize(letter), letter]),
    ),
    ...EVERYDAY,
};

const LONGEST_FIRST = Object.keys(LETTERS).sort((a, b) => b.length - a.length);
const SPELLING = new RegExp(`${LONGEST_FIRST.join('|')}|[^]`, 'g');

/** Capitals that choose no letter. At the start of a word, as in Ramesh, only D, E, O and T do. */
const ORDINARY_CAPITALS = /^[^a-z]{2,}$|^[^DEOT]|[BCFGJKPQV-Z]/g;

/** A nasal that closes a syllable before a stop or a sibilant is written as the anusvara: ಒಂದು. */
const CLOSING_NASAL = /([^್])(?:ನ್(?=[ಕ-ಘಚ-ಝಟ-ಢತ-ಧಶಸ])|ಣ್(?=[ಟ-ಢ])|ಮ್(?=[ಪ-ಭವಶಸಹ]))/g;

/** maneyalli → ಮನೆಯಲ್ಲಿ, haLLi → ಹಳ್ಳಿ. What it has no letter for passes through. */
export function spellInKannada(word: string): string {
    const latin = word.normalize('NFC').replace(ORDINARY_CAPITALS, (capitals) => capitals.toLowerCase());
    let kannada = '';
    for (const [spelling] of latin.matchAll(SPELLING)) {
        const letter = LETTERS[spelling] ?? spelling;
        if (letter in VOWEL_SIGNS && kannada.endsWith(VIRAMA)) {
            kannada = kannada.slice(0, -1) + VOWEL_SIGNS[letter];
        } else {
            kannada += isConsonant(letter.slice(-1)) ? letter + VIRAMA : letter;
        }
    }
    return kannada.replace(CLOSING_NASAL, `$1${ANUSVARA}`);
}
