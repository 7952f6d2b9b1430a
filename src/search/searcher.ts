// The one search function, which answers the Search screen, the diary's keyboards and the command line.
// Words are found in memory. The database is asked once a query, for the rows to show.

import { hasKannada } from '@/language/kannada-script';
import { normalizeText } from '@/language/normalize';
import { toLatinKey, toSearchKey, trimQuery } from '@/language/search-key';
import { type EntrySummary, type Lang, LANGUAGES } from '@/models/entry';
import {
    MAX_QUERY_LENGTH,
    type SearchDirection,
    type SearchStatus,
    type Suggestions,
} from '@/models/suggestions';
import type { WordIndex } from '@/models/word-index';
import { readEntrySummaries } from '@/storage/entry-summaries';
import { loadWordIndex } from '@/storage/search-index';
import type { SqlDatabase } from '@/storage/sql-database';

import { findBaseEntries } from './base-entries';
import { findDidYouMean, findNearSpellings } from './near-spellings';
import { findPrefixMatches, MAX_MATCHES } from './prefix-matches';
import { findSoundAlikes, type SoundAlikeLimits } from './sound-alikes';

/** By the language searched. Below English results they are an aside, where words that no corpus has are noise. */
const SOUND_ALIKE_LIMITS: Record<Lang, SoundAlikeLimits> = {
    en: { limit: 5, minFrequency: 100 },
    kn: { limit: MAX_MATCHES, minFrequency: 0 },
};

export interface Searcher {
    suggest(query: string, direction: SearchDirection): Promise<Suggestions>;
    /** Loads the indexes ahead of the first query. */
    warmUp(): Promise<void>;
}

/** Entry ids for each section. */
interface Found {
    matches: number[];
    baseForms: number[];
    near: number[];
    exactCount: number;
}

const NOTHING: Found = { matches: [], baseForms: [], near: [], exactCount: 0 };

const searchers = new WeakMap<SqlDatabase, Searcher>();

/** The searcher of the dictionary in `db`. All callers share it, and so its indexes. */
export function searcherFor(db: SqlDatabase): Searcher {
    const searcher = searchers.get(db) ?? createSearcher(db);
    searchers.set(db, searcher);
    return searcher;
}

function createSearcher(db: SqlDatabase): Searcher {
    const indexes: Partial<Record<Lang, Promise<WordIndex>>> = {};

    function indexOf(lang: Lang): Promise<WordIndex> {
        indexes[lang] ??= loadWordIndex(db, lang).catch((error: unknown) => {
            // Forget the failure, so that a retry reads again.
            delete indexes[lang];
            throw error;
        });
        return indexes[lang];
    }

    async function soundAlikesOf(query: string, lang: Lang): Promise<number[]> {
        const index = await indexOf('kn');
        return entryIdsOf(index, findSoundAlikes(index, toLatinKey(query), SOUND_ALIKE_LIMITS[lang]));
    }

    async function suggest(query: string, direction: SearchDirection): Promise<Suggestions> {
        const script: Lang = hasKannada(query) ? 'kn' : 'en';
        const lang = { auto: script, en_kn: 'en' as const, kn_en: 'kn' as const }[direction];
        const refusal = refusalOf(query, script, lang);
        const key = refusal ? '' : toSearchKey(query);
        if (key === '') {
            const status = refusal ?? 'no-match';
            return { query, lang, status, matches: [], baseForms: [], romanized: [], near: [], best: null };
        }

        const found = script === lang ? findWords(await indexOf(lang), lang, key) : NOTHING;
        const soundAlikes = script === 'en' ? await soundAlikesOf(query, lang) : [];
        const sections = [found.matches, found.baseForms, soundAlikes, found.near];
        const rows = await readEntrySummaries(db, sections.flat());
        const [matches, baseForms, romanized, near] = sections.map((ids) => rows.splice(0, ids.length));

        if (found.exactCount > 1) {
            moveToFront(matches, trimQuery(query));
        }
        // In KN→EN, Latin letters complete Kannada words, so those are its prefix matches.
        const completions = script === lang ? matches : romanized;
        const best = (found.exactCount > 0 ? matches[0] : (baseForms[0] ?? completions[0])) ?? null;
        return {
            query,
            lang,
            status: best ? 'found' : 'no-match',
            matches,
            baseForms,
            romanized,
            near,
            best,
        };
    }

    return {
        suggest,
        warmUp: async () => {
            // One after the other, so that the screen's own queries get a turn in between.
            for (const lang of LANGUAGES) {
                await indexOf(lang);
            }
        },
    };
}

function refusalOf(query: string, script: Lang, lang: Lang): SearchStatus | null {
    // A character takes at most two code units, so a huge paste is refused without being read.
    const start = query.trim().slice(0, 2 * MAX_QUERY_LENGTH + 1);
    if (start.length > MAX_QUERY_LENGTH && [...start].length > MAX_QUERY_LENGTH) {
        return 'too-long';
    }
    if (normalizeText(start) === '') {
        return 'blank';
    }
    return script === 'kn' && lang === 'en' ? 'other-script' : null;
}

function findWords(index: WordIndex, lang: Lang, key: string): Found {
    const { ranks, exactCount } = findPrefixMatches(index.forward, key);
    let near: number[] = [];
    if (ranks.length === 0) {
        near = findNearSpellings(index, lang, key);
    } else if (exactCount === 0) {
        near = findDidYouMean(index, lang, key, ranks);
    }
    return {
        matches: entryIdsOf(index, ranks),
        baseForms: entryIdsOf(index, findBaseEntries(index, lang, key)),
        near: entryIdsOf(index, near),
        exactCount,
    };
}

function entryIdsOf(index: WordIndex, ranks: number[]): number[] {
    return ranks.map((rank) => index.entryIds[rank]);
}

/** Of the headwords that share a key, the one spelt just as it was typed leads. */
function moveToFront(matches: EntrySummary[], normalized: string): void {
    const place = matches.findIndex((entry) => entry.normalized === normalized);
    if (place > 0) {
        matches.unshift(...matches.splice(place, 1));
    }
}
