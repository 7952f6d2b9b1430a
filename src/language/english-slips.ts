// The slips that people make in English. The costs were fitted to half of the public misspelling sets
// and to synthetic keyboard slips; see docs/measurements.md.

import { type Slip, type SlipModel, slipsCosting } from './slips';

const KEY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];

/** What a finger does to the key at `row` and `column`: hit it twice, or hit a neighbour instead or too. */
function keySlips(row: number, column: number): Slip[] {
    const key = KEY_ROWS[row][column];
    const keysAt = (otherRow: number, ...columns: number[]): string[] =>
        columns.flatMap((other) => KEY_ROWS[otherRow]?.[other] ?? []);
    const beside = keysAt(row, column - 1, column + 1);
    const around = [
        ...beside,
        ...keysAt(row - 1, column, column + 1),
        ...keysAt(row + 1, column - 1, column),
    ];
    return [
        [key, key + key, 4.5],
        ...around.map((other): Slip => [key, other, 5]),
        ...beside.flatMap((other): Slip[] => [
            [key, key + other, 5.5],
            [key, other + key, 5.5],
        ]),
    ];
}

export const ENGLISH_SLIPS: SlipModel = {
    wrong: 6.5,
    missing: 3,
    extra: 6,
    swapped: 3.5,
    firstLetter: 1.5,
    frequencyWeight: 0.45,
    slips: [
        // Doubled letters: "leter", "untill".
        ...slipsCosting(2, 'cc>c ee>e l=ll mm>m nn>n pp>p rr>r ss>s tt>t'),
        ...slipsCosting(3, 'm>mm n>nn o>oo r>rr s>ss'),
        ...slipsCosting(4, 't>tt'),
        // Vowels, which English spells least by sound: "recieve", "definate".
        ...slipsCosting(2, 'ie=ei'),
        ...slipsCosting(2.5, 'el=le it>at'),
        ...slipsCosting(3, '$>e$ in>an or>er y>e y>i'),
        ...slipsCosting(3.5, 'e>a i>e u>e'),
        ...slipsCosting(4, '>e a>e e>i er>or i>a o>a oo>u u>o'),
        ...slipsCosting(4.5, '>a e>u ee>i i>y o>u u>i'),
        ...slipsCosting(5, '>i >u a=o a=u e=o'),
        ...slipsCosting(5.5, 'a=i i=o i=u'),
        // Spelling by sound: "fone", "nife".
        ...slipsCosting(3, 'z>s ph>f gh>'),
        ...slipsCosting(3.5, 'c>s k>c'),
        ...slipsCosting(4, '^kn=^n ^w=^wh ^wr=^r ^ps>^s c>k g=j k>ck m>n s>c s>z'),
        ...slipsCosting(4.5, 'ci>sh ti>sh dg>j f>ph gh>f n>m q>k qu>kw v=w x>cs x>ks'),
        ...slipsCosting(5, 'c=t ch>k d=t ti=si'),
        // A space left out or added.
        ...slipsCosting(2, '_>'),
        ...slipsCosting(3.5, '>_'),
        ...KEY_ROWS.flatMap((keys, row) => [...keys].flatMap((_, column) => keySlips(row, column))),
    ],
};
