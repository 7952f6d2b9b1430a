// Random draws, from a source of chance that tests can seed.

/** Like `Math.random`. */
export type Random = () => number;

/**
 * Up to `count` different items, in random order. A `skew` above 1 favours the start of the list:
 * at 2, the first quarter gives half of the draws.
 */
export function draw<Item>(items: readonly Item[], count: number, random: Random, skew = 1): Item[] {
    const left = [...items];
    const drawn: Item[] = [];
    while (drawn.length < count && left.length > 0) {
        drawn.push(...left.splice(Math.floor(random() ** skew * left.length), 1));
    }
    return drawn;
}

export function shuffle<Item>(items: readonly Item[], random: Random): Item[] {
    return draw(items, items.length, random);
}
