// The spec's normalized form, which names an entry, and the repairs that typed text needs first.

import { ANUSVARA, CONSONANT, hasKannada, VIRAMA, VISARGA, VOWEL_SIGN } from './kannada-script';

const INVISIBLE = /[\p{Cf}\uFE00-\uFE0F]/gu;
const SPACES = /[\s\p{Cc}]+/gu;
const LETTER_OR_SIGN = '[\\u0C85-\\u0CCC]';

/** Text that looks right on screen but is made of the wrong characters. Order matters. */
const LOOK_ALIKES: readonly (readonly [RegExp, string])[] = [
    [/([\u0C82\u0C83\u0CBE-\u0CCD])\1+/g, '$1'], // a sign pressed twice
    [/\u0CC2\u0CC6/g, 'ೊ'],
    [/[\u0CC2\u0CCA]\u0CD5/g, 'ೋ'], // ಕೂೕಟೆ
    [/ಅಾ/g, 'ಆ'],
    [/ಉಾ/g, 'ಊ'],
    [/ಎ\u0CD5/g, 'ಏ'],
    [/ಒ\u0CD5/g, 'ಓ'],
    [/ಒೌ/g, 'ಔ'],
    [/ವ([ಿೆ])ು/g, 'ಮ$1'], // old fonts draw ಮ as ವ with a hook
    [new RegExp(`(${LETTER_OR_SIGN})[0೦oO](?![0-9೦-೯a-zA-Z])`, 'g'), `$1${ANUSVARA}`], // ಅ೦ಗಡಿ
    [new RegExp(`(${LETTER_OR_SIGN}):(?=${CONSONANT})`, 'g'), `$1${VISARGA}`], // ದು:ಖ
    [new RegExp(`${ANUSVARA}(${VOWEL_SIGN})`, 'g'), `$1${ANUSVARA}`], // signs in the wrong order
    // The arkavattu is drawn after its syllable and looks like a nine: ಸೂಯ೯.
    [new RegExp(`((?:${CONSONANT}${VIRAMA})*${CONSONANT}[\\u0CBE-\\u0CCD]?)೯(?![೦-೯])`, 'g'), `ರ${VIRAMA}$1`],
];

/** Lower case and NFC, without joiners or other invisible characters, single-spaced and trimmed. */
export function normalizeText(text: string): string {
    return text.replace(INVISIBLE, '').normalize('NFC').toLowerCase().replace(SPACES, ' ').trim();
}

/** Replaces look-alike digits, letters and pieces of signs with the Kannada that they stand for. */
export function repairKannada(text: string): string {
    if (!hasKannada(text)) {
        return text;
    }
    return LOOK_ALIKES.reduce((repaired, [wrong, right]) => repaired.replace(wrong, right), text);
}
