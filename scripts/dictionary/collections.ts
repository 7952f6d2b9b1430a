// Small helpers for maps of lists and maps of counts.

export function append<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void {
    const list = lists.get(key);
    if (list) {
        list.push(item);
    } else {
        lists.set(key, [item]);
    }
}

export function groupBy<Key, Item>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
    const lists = new Map<Key, Item[]>();
    for (const item of items) {
        append(lists, keyOf(item), item);
    }
    return lists;
}

export function increase<Key>(counts: Map<Key, number>, key: Key, amount = 1): void {
    counts.set(key, (counts.get(key) ?? 0) + amount);
}

/** Highest score first. Ties keep their order. */
export function sortByScore<Item>(items: Iterable<Item>, scoreOf: (item: Item) => number): Item[] {
    const list = [...items];
    if (list.length < 2) {
        return list;
    }
    return list
        .map((item) => ({ item, score: scoreOf(item) }))
        .sort((a, b) => b.score - a.score)
        .map(({ item }) => item);
}

/** The first item of each key, in order. */
export function uniqueBy<Item>(items: Iterable<Item>, keyOf: (item: Item) => string): Item[] {
    const seen = new Set<string>();
    return [...items].filter((item) => {
        const key = keyOf(item);
        const isFirst = !seen.has(key);
        seen.add(key);
        return isFirst;
    });
}

export function memoize<Result>(compute: (text: string) => Result): (text: string) => Result {
    const results = new Map<string, Result>();
    return (text) => {
        if (!results.has(text)) {
            results.set(text, compute(text));
        }
        return results.get(text) as Result;
    };
}
