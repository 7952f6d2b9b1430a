import { bundleDictionary, openTestDatabase } from '@/testing/database';

import { clearRecentSearches, readRecentSearches, recordRecentSearch } from './recent-searches';

const WORDS = [...'abcdefghijklmnopqrstuv'].map((headword) => ({
    lang: 'en',
    headword,
    normalized: headword,
    frequency: 1,
    senses: [{ gloss: 'ಅಕ್ಷರ', pos: 'noun' }],
}));

async function recent(db) {
    return (await readRecentSearches(db)).map(({ headword }) => headword).join('');
}

async function afterOpening(words) {
    await bundleDictionary(WORDS);
    const db = await openTestDatabase();
    for (const word of words) {
        await recordRecentSearch(db, word);
    }
    return db;
}

test('the newest 20 are kept, newest first', async () => {
    expect(await recent(await afterOpening(WORDS))).toBe('vutsrqponmlkjihgfedc');
});

test('a repeated word moves to the top', async () => {
    const [a, b, c] = WORDS;
    expect(await recent(await afterOpening([a, b, c, a, a]))).toBe('acb');
});

test('they name the same words in a dictionary with other ids, and skip one that has left', async () => {
    await (await afterOpening(WORDS.slice(0, 3))).closeAsync();
    await bundleDictionary(WORDS.slice(1));

    expect(await recent(await openTestDatabase())).toBe('cb');
});

test('clearing leaves none', async () => {
    const db = await afterOpening(WORDS.slice(0, 3));
    await clearRecentSearches(db);

    expect(await recent(db)).toBe('');
});
