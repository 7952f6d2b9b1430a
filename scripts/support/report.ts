// The command line that the evaluation and the benchmarks share.

import { parseArgs } from 'node:util';

import { type Figure, printFigures } from './figures';

/** Runs the parts named in the arguments, or all. With `--check`, a missed target fails the command. */
export async function report(parts: Record<string, () => Promise<Figure[]>>): Promise<void> {
    const { values, positionals } = parseArgs({
        options: { check: { type: 'boolean' } },
        allowPositionals: true,
    });
    const unknown = positionals.find((name) => !Object.hasOwn(parts, name));
    if (unknown !== undefined) {
        throw new Error(`"${unknown}" is not one of: ${Object.keys(parts).join(', ')}.`);
    }
    for (const name of positionals.length > 0 ? positionals : Object.keys(parts)) {
        const figures = await parts[name]();
        printFigures(name, figures);
        if (values.check && figures.some(({ target }) => target?.met === false)) {
            process.exitCode = 1;
        }
    }
}
