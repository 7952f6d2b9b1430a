// The keys of the Kannada layout, eight to a row, which is 45 points a key on a screen 360 wide.

import { BACKSPACE, JOINER, NON_JOINER } from './key-presses';

export const TURN_PAGE = '\f';

/** The first page writes most words, since a vowel sign with no consonant gives its vowel. */
// prettier-ignore
export const KEY_PAGES: readonly (readonly string[])[] = [
    [
        'ಾಿೀುೂೃೆೇ',
        'ೈೊೋೌಂ್ಕಖ',
        'ಗಘಙಚಛಜಝಞ',
        'ಟಠಡಢಣತಥದ',
        'ಧನಪಫಬಭಮಯ',
        'ರಲವಶಷಸಹಳ',
    ],
    [
        'ಅಆಇಈಉಊಋೠ',
        'ಎಏಐಒಓಔಃೄ',
        '೧೨೩೪೫೬೭೮',
        `೯೦ಱೞ಼ಽ${NON_JOINER}${JOINER}`,
        `?!:;'"()`,
        '-/₹%&+=।',
    ],
];

/** The last row of each page. ಅ is here because it has no sign. */
export function bottomRow(page: number): string {
    return `${TURN_PAGE}${page === 0 ? 'ಅ' : ''}, .\n${BACKSPACE}`;
}
