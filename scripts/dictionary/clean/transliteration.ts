// Notices a "meaning" that is only the English word in Kannada letters: ಬಿಬ್ ಕಾಕ್ for bib cock.

import { distance } from 'fastest-levenshtein';

import { romanize } from '@/language/romanize';

const LEAST_CONSONANTS = 4;
const DIFFERENCE_ALLOWED = 0.25;

export function isTransliteration(english: string, kannada: string): boolean {
    const spelled = consonantsOf(english);
    if (spelled.length < LEAST_CONSONANTS) {
        return false;
    }
    return distance(spelled, consonantsOf(romanize(kannada))) <= DIFFERENCE_ALLOWED * spelled.length;
}

/** The consonants, with those that English spelling does not tell apart merged. */
function consonantsOf(latin: string): string {
    return latin
        .normalize('NFD')
        .replace(/x/g, 'ks')
        .replace(/[^bcdfgj-np-tvz]/g, '')
        .replace(/[cqsz]/g, 'k')
        .replace(/[jfm]/g, (letter) => ({ j: 'g', f: 'p' })[letter] ?? 'n')
        .replace(/(.)\1+/g, '$1');
}
