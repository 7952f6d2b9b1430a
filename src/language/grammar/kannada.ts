// Kannada's grammar: its tables of endings, and how a stem changes where a vowel joins it.

import { PARTS_OF_SPEECH } from '@/models/entry';

import type { Kind } from './kannada-kinds';
import { NOUN_LINES } from './kannada-nouns';
import { awaitsVowel, fromSounds, toSounds } from './kannada-sounds';
import { VERB_LINES } from './kannada-verbs';
import type { Grammar, Rule } from './rules';

const GLIDE = /([ಆಇಈಎಏಐ]ಯ|[ಅಆಉಊಋಓಔ]ವ)$/;
/** ಕೈ, ಹೂ and ಬಸ್ are words, but a letter's name is never a stem, though Alar lists them all. */
const LONG_ENOUGH = /^(...|.[ಈಊಐಓ])/;
/** After more sounds than this, every stem is long enough. */
const SHORT_STEM = 3;

function stemsOf(rest: string, { ending, replacement, stem }: Rule<Kind>): string[] {
    const joinsByVowel = !replacement && ending >= 'ಅ' && ending < 'ಕ';
    const stems = joinsByVowel ? stemsBeforeVowel(rest, stem === 'noun') : [rest + replacement];
    return rest.length > SHORT_STEM ? stems : stems.filter((candidate) => LONG_ENOUGH.test(candidate));
}

/** Before a vowel, a stem drops its ಉ (ಕಾಡು, ಕಾಡಿನ) or gains a glide (ಮನೆ, ಮನೆಯ). */
function stemsBeforeVowel(rest: string, mayBeLoan: boolean): string[] {
    const last = rest.slice(-1);
    if (!awaitsVowel(last)) {
        return [];
    }
    const shorter = rest.slice(0, -1);
    if (GLIDE.test(rest)) {
        return [shorter, `${rest}ಉ`];
    }
    if (!mayBeLoan) {
        return [`${rest}ಉ`];
    }
    // A loan ends in its consonant, and may double it: ಬಸ್, ಬಸ್ಸಿನ.
    return [`${rest}ಉ`, shorter.endsWith(last) ? shorter : rest];
}

export const KANNADA: Grammar<Kind> = {
    lines: [...NOUN_LINES, ...VERB_LINES],
    headwords: {
        bare: PARTS_OF_SPEECH.filter((part) => part !== 'verb' && part !== 'affix'),
        // Adjectives and words of place and time take cases too: ಸುಲಭವಾಗಿ, ಇಂದಿನ.
        noun: ['noun', 'pronoun', 'numeral', 'adjective', 'adverb', 'preposition', 'determiner'],
        counted: ['pronoun', 'numeral', 'determiner'],
        adjective: ['adjective', 'determiner'],
        verb: ['verb'],
    },
    toLetters: toSounds,
    fromLetters: fromSounds,
    stemsOf,
};
