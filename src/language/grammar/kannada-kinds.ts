// The kinds of Kannada form that endings attach to, and the conditions that its tables share.

export type Kind =
    | 'word'
    | 'bare' // without its clitics: ಮನೆಗೆ in ಮನೆಗೂ
    | 'noun' // ಮನೆ, ಮನೆಗಳು, ಮಾಡುವುದು
    | 'counted' // a pronoun or number, whose cases take ಅರ: ಎರಡರ
    | 'genitive' // ಮನೆಯ, on which most cases and postpositions are built
    | 'dative' // ಮನೆಗೆ
    | 'case' // any other case: ಮನೆಯಲ್ಲಿ
    | 'adjective' // what -ಅವನು and -ಅದು make a noun of: ದೊಡ್ಡ, ಮನೆಯ, ಮಾಡಿದ
    | 'verb' // ಮಾಡು, ಮಾಡಿಕೊಳ್ಳು, ಮಾಡುತ್ತಿರು
    | 'present' // the stem ಮಾಡುತ್ತು
    | 'past' // the stem ಮಾಡಿದು
    | 'strong' // a past stem that is the participle too: ಬಂದು
    | 'contingent' // the stem of "might": ಮಾಡಿಯು, ಬಂದು
    | 'participle' // ಮಾಡಿ, ಬಂದು
    | 'ongoing' // ಮಾಡುತ್ತ
    | 'relative' // ಮಾಡುವ, ಮಾಡಿದ
    | 'infinitive' // ಮಾಡ
    | 'host'; // what ಇರು and ಇಲ್ಲ lean on: ಮಾಡಿ, ಮನೆಯಲ್ಲಿ, ಸಾಧ್ಯ

// Conditions read sounds (kannada-sounds.ts), where a consonant has no vowel of its own.
export const ALONE = /^$/;
export const AFTER_A = /.ಅ$/;
export const AFTER_I_OR_E = /.[ಇಎ]$/;
export const AFTER_CONSONANT = /.[ಕ-ಹ]$/;
export const AFTER_GLIDE = /[ಅ-ಔ][ಯವ]$/;
