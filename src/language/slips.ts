// How likely a misspelling is: the cheapest series of slips that turns the word meant into the text typed.
// Costs are about minus the natural logarithm of a slip's chance, so they add up.

/** `^` and `$` stand for the word's start and end. One side may be empty. */
export type Slip = readonly [meant: string, typed: string, cost: number];

export interface SlipModel {
    slips: Slip[];
    /** The costs of edits that no slip explains. */
    wrong: number;
    missing: number;
    extra: number;
    swapped: number;
    /** Added to those at the first letter, which people rarely get wrong. */
    firstLetter: number;
    /** How much the logarithm of a word's frequency counts against the cost of a slip. */
    frequencyWeight: number;
}

/** Gives up with `Infinity` once the cost is sure to pass `budget`. */
export type SlipCost = (meant: string, typed: string, budget?: number) => number;

/** Slips from a line such as `ph>f c=k`, where `>` reads "typed as" and `=` goes both ways. */
export function slipsCosting(cost: number, line: string): Slip[] {
    return line
        .trim()
        .split(/\s+/)
        .flatMap((rule): Slip[] => {
            const [meant, typed] = rule.replaceAll('_', ' ').split(/[>=]/);
            const slip: Slip = [meant, typed, cost];
            return rule.includes('=') ? [slip, [typed, meant, cost]] : [slip];
        });
}

/** How far the two texts may run out of step. Candidates are within two edits. */
const MAX_DRIFT = 2;
/** The most unchanged letters that a slip has on one side of its change. */
const CONTEXT = 2;

/** The code of an empty side is NaN, which the bit operators read as 0. */
function pairKey(meantCode: number, typedCode: number): number {
    return (meantCode << 12) | typedCode;
}

/** Indexes a model's slips by their first letters, and returns its cost function. */
export function compileSlips(model: SlipModel): SlipCost {
    const cheapest = Math.min(model.missing, model.extra, ...model.slips.map(([, , cost]) => cost));
    const slipsByStart = new Map<number, Slip[]>();
    for (const slip of model.slips) {
        const start = pairKey(slip[0].charCodeAt(0), slip[1].charCodeAt(0));
        slipsByStart.set(start, [...(slipsByStart.get(start) ?? []), slip]);
    }

    // One comparison's texts and table of costs. They are shared, since allocating took longer than filling.
    let meant = '';
    let typed = '';
    let width = 0;
    const costs: number[] = [];

    function reach(cell: number, cost: number): void {
        if (cost < costs[cell]) {
            costs[cell] = cost;
        }
    }

    function trySlips(slips: Slip[] | undefined, m: number, t: number, soFar: number): void {
        for (let i = 0; slips && i < slips.length; i++) {
            const slip = slips[i];
            if (typed.startsWith(slip[1], t) && meant.startsWith(slip[0], m)) {
                reach((m + slip[0].length) * width + t + slip[1].length, soFar + slip[2]);
            }
        }
    }

    /** Every step from having read `m` characters of the word and `t` of the text. */
    function stepFrom(m: number, t: number): void {
        const cell = m * width + t;
        const meantCode = meant.charCodeAt(m);
        const typedCode = typed.charCodeAt(t);
        const soFar = costs[cell] + (m === 1 && t === 1 && meant[0] === '^' ? model.firstLetter : 0);
        const isSame = meantCode === typedCode;
        reach(cell + width + 1, isSame ? costs[cell] : soFar + model.wrong);
        trySlips(slipsByStart.get(pairKey(meantCode, typedCode)), m, t, isSame ? costs[cell] : soFar);
        if (m === 0 || t === 0) {
            return;
        }
        if (meantCode === typed.charCodeAt(t + 1) && typedCode === meant.charCodeAt(m + 1)) {
            reach(cell + 2 * width + 2, soFar + model.swapped);
        }
        reach(cell + width, soFar + model.missing);
        reach(cell + 1, soFar + model.extra);
        trySlips(slipsByStart.get(pairKey(meantCode, 0)), m, t, soFar);
        trySlips(slipsByStart.get(pairKey(0, typedCode)), m, t, soFar);
    }

    return (meantWord, typedWord, budget = Infinity) => {
        [meant, typed] = differingParts(`^${meantWord}$`, `^${typedWord}$`, CONTEXT);
        width = typed.length + 1;
        costs.length = (meant.length + 1) * width;
        costs.fill(Infinity)[0] = 0;
        // Both texts end with the same character, so no cell of the last row or column leads anywhere.
        for (let m = 0; m < meant.length; m++) {
            const last = Math.min(typed.length - 1, m + MAX_DRIFT);
            for (let t = Math.max(0, m - MAX_DRIFT); t <= last; t++) {
                // Texts that are out of step with their ends need one more slip at least.
                const toCome = meant.length - m === typed.length - t ? 0 : cheapest;
                if (costs[m * width + t] + toCome < budget) {
                    stepFrom(m, t);
                }
            }
        }
        const total = costs[costs.length - 1];
        return total < budget ? total : Infinity;
    };
}

/** Both texts without what they share at either end, but for `context` characters on each side. */
export function differingParts(meant: string, typed: string, context: number): [string, string] {
    const shorter = Math.min(meant.length, typed.length);
    let head = 0;
    while (head < shorter && meant[head] === typed[head]) {
        head++;
    }
    let tail = 0;
    while (head + tail < shorter && meant[meant.length - 1 - tail] === typed[typed.length - 1 - tail]) {
        tail++;
    }
    const start = Math.max(0, head - context);
    const cut = Math.max(0, tail - context);
    return [meant.slice(start, meant.length - cut), typed.slice(start, typed.length - cut)];
}
