import { createSearchStore } from './search';

const ids = new Map();
const word = (headword) => {
    ids.set(headword, ids.get(headword) ?? ids.size);
    return { id: ids.get(headword), headword };
};

/** A store whose searches answer only when the test says so. */
function slowStore() {
    const waiting = new Map();
    const suggest = (query) => new Promise((resolve, reject) => waiting.set(query, { resolve, reject }));
    const store = createSearchStore({ suggest }, 'auto');
    return {
        ...store.getState(),
        now: store.getState,
        shown: () => store.getState().sections.flatMap(({ rows }) => rows.map(({ entry }) => entry.headword)),
        fail: (query) => waiting.get(query).reject(new Error('disk I/O error')),
        answer(query, ...headwords) {
            const matches = headwords.map(word);
            const sections = { matches, baseForms: [], romanized: [], near: [] };
            waiting.get(query).resolve({ query, lang: 'en', status: 'found', best: matches[0], ...sections });
            return jest.advanceTimersByTimeAsync(0);
        },
    };
}

beforeEach(() => {
    jest.useFakeTimers();
});

test('the old list stays until a slow answer is ready', async () => {
    const search = slowStore();
    search.type('w');
    await search.answer('w', 'we');
    await jest.advanceTimersByTimeAsync(150);

    search.type('wa');
    await jest.advanceTimersByTimeAsync(2000);
    expect(search.shown()).toEqual(['we']);

    await search.answer('wa', 'want');
    expect(search.shown()).toEqual(['want']);
});

test('a late answer or a late failure never replaces a newer answer', async () => {
    const search = slowStore();
    for (const text of ['w', 'wa', 'wat']) {
        search.type(text);
        await jest.advanceTimersByTimeAsync(150);
    }
    await search.answer('wat', 'water');
    search.fail('w');
    await search.answer('wa', 'want');

    expect(search.shown()).toEqual(['water']);
    expect(search.now().failed).toBe(false);
});

test('a late answer does not fill the list after the field is cleared', async () => {
    const search = slowStore();
    search.type('w');
    await jest.advanceTimersByTimeAsync(150);
    search.type('');
    await search.answer('w', 'we');

    expect(search.now().answer).toBeNull();
});

test('Enter waits for a slow answer, and opens its word once however often it is pressed', async () => {
    const search = slowStore();
    search.type('wat');
    const presses = [search.submit(), search.submit()];
    await search.answer('wat', 'water');

    expect(await Promise.all(presses)).toEqual([word('water'), null]);
});

test('Enter opens nothing if the user types on before its answer comes', async () => {
    const search = slowStore();
    search.type('wat');
    const press = search.submit();
    search.type('watch');
    await search.answer('wat', 'water');

    expect(await press).toBeNull();
});

test('the arrows walk the rows and pass through the field at either end', async () => {
    const search = slowStore();
    search.type('wat');
    await search.answer('wat', 'water', 'watch');

    const visited = [];
    for (const step of [1, 1, 1, -1, -1]) {
        await search.moveHighlight(step);
        visited.push(search.now().highlighted?.headword);
    }
    expect(visited).toEqual(['water', 'watch', undefined, 'watch', 'water']);
});

test('typing drops the highlight at once, so that Enter follows the text', async () => {
    const search = slowStore();
    search.type('wat');
    await search.answer('wat', 'water', 'watch');
    await search.moveHighlight(-1);

    search.type('wate');
    const press = search.submit();
    expect(search.now().highlighted).toBeNull();
    await search.answer('wate', 'water');
    expect(await press).toEqual(word('water'));
});
