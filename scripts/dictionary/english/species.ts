// Latin names of plants and animals, which follow neither English spelling nor its word lists.

const BINOMIAL = /^([a-z]{3,}) ([a-z]{2,}(?:a|ae|i|um|us|is|ns|es|as|os|x|on|ale|ense|are|er|or|me))$/;

/** Whether normalized `term` has the form of a genus and a species, and is no English phrase. */
export function isSpeciesName(
    term: string,
    isEnglish: (word: string) => boolean,
    isGenus: (word: string) => boolean,
): boolean {
    const match = BINOMIAL.exec(term);
    return match !== null && !isEnglish(match[2]) && (isGenus(match[1]) || !isEnglish(match[1]));
}
