// The slips that people make in English.

import { type Slip, type SlipModel, slipsCosting } from './slips';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

export const ENGLISH_SLIPS: SlipModel = {
    wrong: 9,
    missing: 6,
    extra: 8,
    swapped: 5,
    firstLetter: 2,
    slips: [
        ...LETTERS.flatMap((letter): Slip[] => [
            [letter + letter, letter, 3],
            [letter, letter + letter, 4],
        ]),
        ...slipsCosting(4, 'ph=f ^kn>^n ^wr>^r c=k c=s s=z _> e$=$'),
        ...slipsCosting(5, 'a=e a=i a=o a=u e=i e=o e=u i=o i=u o=u i=y'),
    ],
};
