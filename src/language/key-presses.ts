// What a key of the Kannada layout, or a tap on a suggestion, does to a text.

import { CONSONANT, NUKTA, VIRAMA, VOWEL_SIGNS } from './kannada-script';

/** A text with its selection. Where `start` equals `end`, that is the caret. */
export interface TextState {
    text: string;
    start: number;
    end: number;
}

export const CONSONANT_KEYS = [...'ಕಖಗಘಙಚಛಜಝಞಟಠಡಢಣತಥದಧನಪಫಬಭಮಯರಲವಶಷಸಹಳಱೞ'];
