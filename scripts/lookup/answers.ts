// What the command line prints for one query.

import { lettersOf, toSearchKey } from '@/language/search-key';
import type { EntrySummary } from '@/models/entry';
import type { EntryDetail } from '@/models/entry-detail';
import {
    MAX_QUERY_LENGTH,
    type SearchDirection,
    type SearchStatus,
    type Suggestions,
} from '@/models/suggestions';
import { searcherFor } from '@/search/searcher';
import { readEntryDetail } from '@/storage/entries';
import type { SqlDatabase } from '@/storage/sql-database';

const STATUS_MESSAGES: Record<SearchStatus, string> = {
    found: '',
    blank: 'Type a word in English or Kannada.',
    'too-long': `A query can have at most ${MAX_QUERY_LENGTH} characters.`,
    'other-script': 'That is Kannada. Use --direction auto or kn_en.',
    'no-match': 'No match',
};

/** The headwords of each section. */
export async function suggestionsAsJson(
    db: SqlDatabase,
    query: string,
    direction: SearchDirection,
): Promise<string> {
    const { lang, matches, baseForms, romanized, near } = await searcherFor(db).suggest(query, direction);
    const headwords = (rows: EntrySummary[]): string[] => rows.map(({ headword }) => headword);
    return JSON.stringify({
        query,
        lang,
        matches: headwords(matches),
        baseForms: headwords(baseForms),
        romanized: headwords(romanized),
        near: headwords(near),
    });
}

/** The entry of the word itself, and `null` where it has none. */
export async function entryAsJson(
    db: SqlDatabase,
    query: string,
    direction: SearchDirection,
): Promise<string> {
    const entry = await readExactEntry(db, await searcherFor(db).suggest(query, direction));
    return JSON.stringify(
        entry && {
            headword: entry.headword,
            romanized: entry.romanized,
            pos: entry.pos,
            meanings: entry.meanings.map(({ gloss }) => gloss),
            antonyms: entry.antonyms.map(({ headword }) => headword),
        },
    );
}

/** The word's entry, where it has one, and then the suggestions. */
export async function describeForPeople(
    db: SqlDatabase,
    query: string,
    direction: SearchDirection,
): Promise<string> {
    const answer = await searcherFor(db).suggest(query, direction);
    const entry = await readExactEntry(db, answer);
    const sections = {
        'Base form': answer.baseForms,
        Suggestions: answer.matches.slice(entry ? 1 : 0),
        'Did you mean': answer.near,
        'Kannada words that sound like it': answer.romanized,
    };
    const lists = Object.entries(sections)
        .filter(([, rows]) => rows.length > 0)
        .map(([title, rows]) => [title, ...rows.map(describeRow)].join('\n'));
    return [entry ? describeEntry(entry) : STATUS_MESSAGES[answer.status], ...lists]
        .filter(Boolean)
        .join('\n\n');
}

async function readExactEntry(
    db: SqlDatabase,
    { query, matches: [first] }: Suggestions,
): Promise<EntryDetail | null> {
    const isExact = first && lettersOf(toSearchKey(first.normalized)) === lettersOf(toSearchKey(query));
    return isExact ? readEntryDetail(db, first) : null;
}

function withRomanization(word: string, romanized: string | null): string {
    return romanized ? `${word} (${romanized})` : word;
}

function describeRow({ headword, romanized, meaning }: EntrySummary): string {
    return `  ${withRomanization(headword, romanized)}: ${meaning}`;
}

function describeEntry({ headword, romanized, pos, meanings, antonyms }: EntryDetail): string {
    const lines = [
        [withRomanization(headword, romanized), pos].filter(Boolean).join(', '),
        ...meanings.map(
            (meaning) => `  ${meaning.order}. ${withRomanization(meaning.gloss, meaning.romanized)}`,
        ),
    ];
    if (antonyms.length > 0) {
        lines.push(`  Antonyms: ${antonyms.map((antonym) => antonym.headword).join(', ')}`);
    }
    return lines.join('\n');
}
