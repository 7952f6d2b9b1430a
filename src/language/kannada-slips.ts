// The slips that people make in Kannada. No public set of real ones exists, so the costs are estimates.

import { VIRAMA, VOWEL_SIGNS } from './kannada-script';
import { type Slip, type SlipModel, slipsCosting } from './slips';

const CONSONANTS = [...'ಕಗಚಜಟಡಣತದನಪಬಮಯರಲವಶಷಸಳ'];
const SIGNS = Object.values(VOWEL_SIGNS).filter(Boolean);

export const KANNADA_SLIPS: SlipModel = {
    wrong: 9,
    missing: 6,
    extra: 8.5,
    swapped: 6,
    firstLetter: 0.5,
    frequencyWeight: 0.6,
    slips: [
        // Aspiration, which everyday speech drops: ವಿರುದ್ದ, and ಸಂಭಂದ where it moved.
        ...slipsCosting(3, 'ಕ=ಖ ಗ=ಘ ಚ=ಛ ಜ=ಝ ಟ=ಠ ಡ=ಢ ತ=ಥ ದ=ಧ ಪ=ಫ ಬ=ಭ'),
        // Vowel length.
        ...slipsCosting(3, 'ಿ=ೀ ು=ೂ ೆ=ೇ ೊ=ೋ ಅ=ಆ ಇ=ಈ ಉ=ಊ ಎ=ಏ ಒ=ಓ ಾ>'),
        ...slipsCosting(4, '>ಾ'),
        // Letters that sound alike.
        ...slipsCosting(3, 'ಲ=ಳ ನ=ಣ ಸ=ಶ ಶ=ಷ ಸ=ಷ ರ=ಱ ಳ=ೞ ಲ್ಲ=ಳ್ಳ ನ್ನ=ಣ್ಣ _>'),
        ...slipsCosting(4, 'ೃ=್ರು ೃ=್ರ ಋ=ರು ೈ=ಯ್ ೌ=ವ್ ಐ=ಅಯ ಔ=ಅವ ಂ=ನ್ ಂ=ಮ್ ಂ=ಣ್ ಃ> ್ಞ=್ನ'),
        // Speech drops or adds a first sound: ಹಾಲು as ಆಲು, ಎರಡು as ಯರಡು.
        ...slipsCosting(4.5, '^ಹ=^ಅ ^ಹಾ=^ಆ ^ಹಿ=^ಇ ^ಹು=^ಉ ^ಹೆ=^ಎ ^ಹೇ=^ಏ ^ಹೊ=^ಒ ^ಹೋ=^ಓ ^ಎ=^ಯ ^ಎ=^ಯೆ ^ಒ=^ವ ^ಒ=^ವೊ'),
        // One key on a phonetic keyboard.
        ...slipsCosting(5, 'ಟ=ತ ಡ=ದ ಠ=ಥ ಢ=ಧ ಟ್ಟ=ತ್ತ ಡ್ಡ=ದ್ದ'),
        // Letters and signs that look alike: ಜೇವನ.
        ...slipsCosting(5.5, 'ೀ=ೇ ಿ=ೆ ೂ=ೊ ೂ=ೋ ು=ೊ ೈ=ೃ ಥ=ಧ ಪ=ವ ಮ=ವ ನ=ಸ ಬ=ವ ಏ=ಐ ಓ=ಔ'),
        // A missing sign.
        ...slipsCosting(5, [...SIGNS, VIRAMA, 'ಂ'].map((sign) => `${sign}>`).join(' ')),
        // A doubled consonant is two code points, but one slip.
        ...CONSONANTS.flatMap((letter): Slip[] => [
            [letter + VIRAMA + letter, letter, 3.5],
            [letter, letter + VIRAMA + letter, 4],
            [letter, letter + letter, 6.5],
        ]),
        ...slipsCosting(4, 'ದ್ಧ=ಧ ಚ್ಛ=ಛ ತ್ಥ=ಥ'),
    ],
};
