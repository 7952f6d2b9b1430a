// Measured figures, as the evaluation and the benchmarks report them.

export interface Figure {
    measure: string;
    result: string;
    /** What the result is held against: a peer, or a simpler rule. */
    reference?: string;
    /** Absent for a figure that is only reported. */
    target?: { text: string; met: boolean };
}

/** `part` of `whole`, as in "87.5%". */
export function percent(part: number, whole = 1): string {
    return `${((100 * part) / whole).toFixed(1)}%`;
}

/** Prints a Markdown table, ready for the docs. */
export function printFigures(title: string, figures: Figure[]): void {
    console.log(`\n### ${title}\n\n| Measure | Result | Reference | Target |\n|---|---|---|---|`);
    for (const { measure, result, reference = '', target } of figures) {
        const verdict = target ? `${target.text}: ${target.met ? 'met' : '**missed**'}` : '';
        console.log(`| ${measure} | ${result} | ${reference} | ${verdict} |`);
    }
}
