// Takes one of Alar's definitions apart: its senses, their labels and their short equivalents.

/** How far from everyday use a label puts a sense. */
export type Register = 'plain' | 'special' | 'dated';

const DATED = /\((?:dial|arch|(?:now )?obs|poet|hist|sl)\b[^)]*\)/i;
const SPECIAL =
    /^\((?:fig|myth|mus|jain|pros|rhet|dance|astrol|phil|vīr|log|yoga|buddh|palm|derog|sarc|dvaita|correctly|rightly)|^(?:a |the )?name of|symbol for the number/i;
/** An idiom opens a clause in Kannada. It and all after it belong to other headwords. */
const RUN_ON_IDIOM = /(?:^|[;.:]\s*)(?:\(?\d+[.)]\s*)?[\u0C80-\u0CFF][^]*/;
const SENSE_NUMBER =
    /(?:(?:^|(?<=[.;:)]))\s*\(?\d{1,2}[.)]\s+(?=[a-zA-Z(])|(?<=[a-z]) \d\. (?=(?:an?|the|to) ))/;
const SPELLING_NOTE = /^\((?:correctly|rightly)[^)]*\)\s*/;
const BRACKETED = /\s*(?:\((?:[^()]|\([^()]*\))*\)|\[[^\]]*\])/g;
const SCIENTIFIC_NAME =
    /^(?:the|an?) (?:[a-z-]+,? ){1,3}([A-Z][a-z]{2,} [a-z]{4,})\b(?=.* of [A-Z][a-z]+ae\b)/;

/** The longest first meaning that fits a suggestion row or a quiz option. */
export const SHORT_GLOSS = 40;
const INFINITIVE = /^to (?!or )/;
const ABSTRACT_OPENING = /^the (?:act|action|process)(?:(?:,| or) (?:an )?\w+)* of (?=\w+ing )/;
const LONGEST_LIST = 50;
/** Where a description is complete without what follows: "Śiva, who…", "a kind of net used to…". */
const ASIDE = /,? (?:which|that|who|whose|used|usu\.|esp\.|having) |,? of [A-Z][a-z]+ae /;
/** Where a long clause can stop and still say something. */
const CLAUSE_BREAK =
    /,|:| - | (?:which|that|who|whose|where|when|used|usu\.|esp\.|as|having|with|for|by|from|in|on|of|or|and|made|consisting) /g;
const DANGLING =
    /(?:^|\s)(?:an?|the|of|to|or|and|in|on|at|by|for|with|from|as|is|are|be|being|that|which|who|any|one|its|one's|having|used|usu\.|esp\.|kind|act|state|quality|fact|condition)$/;

/** The senses that one definition holds, without run-on idioms. Most hold one. */
export function splitSenses(definition: string): string[] {
    return definition
        .replace(/\s+/g, ' ')
        .trim()
        .replace(SPELLING_NOTE, '')
        .replace(RUN_ON_IDIOM, '')
        .split(SENSE_NUMBER)
        .map((sense) => sense.trim().replace(/(?<!\b(?:etc|gen))[.;:,\s]+$/, ''))
        .filter((sense) => /[a-z]{2}|^I$/i.test(withoutBrackets(sense)));
}

export function registerOf(definition: string): Register {
    if (DATED.test(definition)) {
        return 'dated';
    }
    return SPECIAL.test(definition) ? 'special' : 'plain';
}

/** Splits at the semicolons that are outside brackets. */
export function splitClauses(sense: string): string[] {
    return sense.split(/\s*;\s*(?![^()]*\))/).filter((clause) => clause !== '' && clause !== '(?)');
}

/** The words that a clause offers as translations: "to eat" gives eat, "a box, chest or case" all three. */
export function equivalentsOf(clause: string): string[] {
    if (clause.length > LONGEST_LIST && !/\(| - /.test(clause)) {
        return [];
    }
    const bare = withoutBrackets(clause).replace(/ - .*|,? (?:etc|in gen)\.?$/, '');
    const items = bare.split(/, (?:or )?| or /).map((item) => item.replace(/^(?:an?|the|to|being) /i, ''));
    const wordsAllowed = items.length === 1 ? 4 : 1;
    const areTerms = items.every(
        (item) => /^[a-z][a-z' -]*$/i.test(item) && item.split(' ').length <= wordsAllowed,
    );
    // In "a bad, evil thought" the commas part adjectives, not translations.
    return areTerms ? items : [];
}

/** The species in "the tree Ficus religiosa of Moraceae family". */
export function scientificNameOf(sense: string): string | undefined {
    return SCIENTIFIC_NAME.exec(sense)?.[1];
}

/** The start of a sense, within `SHORT_GLOSS` characters, for one that has no short equivalent. */
export function shorten(sense: string): string {
    const [opening] = splitClauses(sense);
    if (opening.length <= SHORT_GLOSS && !opening.startsWith('(')) {
        return opening.replace(INFINITIVE, '');
    }
    const clauses = splitClauses(sense)
        .map(withoutBrackets)
        .filter((clause) => clause !== '')
        .map((clause) => clause.replace(INFINITIVE, '').replace(ABSTRACT_OPENING, ''));
    const whole = clauses.find((clause) => clause.length <= SHORT_GLOSS);
    if (whole !== undefined) {
        return whole;
    }
    const [clause] = clauses;
    const [subject] = clause.split(ASIDE);
    const isTelling = /[A-Z]|^\p{Lu}/u.test(subject) || subject.length >= SHORT_GLOSS / 2;
    if (subject.length <= SHORT_GLOSS && isTelling && !DANGLING.test(subject)) {
        return subject;
    }
    const phrase = Array.from(clause.matchAll(CLAUSE_BREAK), ({ index }) => clause.slice(0, index))
        .filter((start) => start.length < SHORT_GLOSS && start.length >= SHORT_GLOSS / 2)
        .findLast((start) => !DANGLING.test(start));
    return `${(phrase ?? clause.slice(0, SHORT_GLOSS).replace(/ \S*$|.$/, '')).replace(/,$/, '')}…`;
}

function withoutBrackets(text: string): string {
    if (!/[([]/.test(text)) {
        return text;
    }
    return text.replace(BRACKETED, ' ').replace(/\s+/g, ' ').replace(/ ,/g, ',').trim();
}
