// Pairs British spellings with American ones.

/** A word may need several: "colourise", "manoeuvre". */
const TO_AMERICAN: readonly (readonly [RegExp, string])[] = [
    [/our/, 'or'],
    [/([iy])s(?=[eai])(?!.*[iy]s[eai])/, '$1z'],
    [/([bthgcv])re(?=s?$|[bflpw])/, '$1er'],
    [/[ao]e(?=.{2})/, 'e'],
    [/ll(?=[eioa])(?!.*ll)/, 'l'],
    [/l(?=$|ment|ful)/, 'll'],
    [/ence/, 'ense'],
    [/ogue/, 'og'],
    [/mme$/, 'm'],
    [/oul/, 'ol'],
    [/ph/, 'f'],
    [/ough/, 'ow'],
    [/grey/, 'gray'],
    [/scep/, 'skep'],
    [/gement/, 'gment'],
];

/** Maps each word of a pair to the other. Both must be in their country's list. */
export function pairSpellings(british: readonly string[], american: readonly string[]): Map<string, string> {
    const americanWords = new Set(american);
    const pairs = new Map<string, string>();
    for (const word of british) {
        const respellings = TO_AMERICAN.reduce(
            (found, [from, to]) => [...new Set([...found, ...found.map((text) => text.replace(from, to))])],
            [word],
        );
        const match = respellings.find((text) => text !== word && americanWords.has(text));
        if (match && !pairs.has(match)) {
            pairs.set(word, match).set(match, word);
        }
    }
    return pairs;
}
