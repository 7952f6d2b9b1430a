// Kannada as a row of sounds, one letter each, so that an ending such as -ಅಲ್ಲಿ is a plain suffix.

import { isConsonant, NUKTA, VIRAMA, VOWEL_SIGNS } from '../kannada-script';

const VOWEL_OF_SIGN = new Map(Object.entries(VOWEL_SIGNS).map(([vowel, sign]) => [sign, vowel]));
VOWEL_OF_SIGN.set(VIRAMA, '');

/** Whether `letter` is a consonant, or the dot that makes ಫ into ಫ಼. */
export function awaitsVowel(letter: string): boolean {
    return isConsonant(letter) || letter === NUKTA;
}

/** Writes every vowel as its own letter and drops the virama: ಮನೆ is ಮಅನಎ, and ಬಸ್ is ಬಅಸ. */
export function toSounds(text: string): string {
    let sounds = '';
    for (let at = 0; at < text.length; at++) {
        sounds += text[at];
        if (!awaitsVowel(text[at]) || text[at + 1] === NUKTA) {
            continue;
        }
        const vowel = VOWEL_OF_SIGN.get(text[at + 1]);
        sounds += vowel ?? 'ಅ';
        at += vowel === undefined ? 0 : 1;
    }
    return sounds;
}

/** The inverse of `toSounds`. */
export function fromSounds(sounds: string): string {
    let text = '';
    for (let at = 0; at < sounds.length; at++) {
        text += sounds[at];
        if (!awaitsVowel(sounds[at]) || sounds[at + 1] === NUKTA) {
            continue;
        }
        const sign: string | undefined = VOWEL_SIGNS[sounds[at + 1]];
        text += sign ?? VIRAMA;
        at += sign === undefined ? 0 : 1;
    }
    return text;
}
