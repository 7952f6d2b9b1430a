// The dictionary build's flags and environment, checked against each other.

import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

export const PROJECT_ROOT = resolve(__dirname, '../..');

export interface BuildSettings {
    /** `best` is the full dictionary where the sources can be had, else the starter. */
    kind: 'full' | 'starter' | 'best';
    glossaries: boolean;
    ifStale: boolean;
    outDir: string;
    sourcesDir?: string;
    /** Print the core pairs that no source confirms. */
    listUnconfirmed: boolean;
}

const Environment = z.object({
    APP_VARIANT: z.enum(['development', 'preview', 'production']).optional(),
    DICTIONARY_GLOSSARIES: z.enum(['include', 'exclude']).optional(),
    DICTIONARY_SOURCES: z.string().optional(),
    CI: z.string().optional(),
});

/** Throws, with a message for the owner, on settings that can't give a dictionary fit for the variant. */
export function readSettings(args: string[], env: Record<string, string | undefined>): BuildSettings {
    const { values: flags } = parseArgs({
        args,
        options: {
            starter: { type: 'boolean', default: false },
            full: { type: 'boolean', default: false },
            'if-stale': { type: 'boolean', default: false },
            unconfirmed: { type: 'boolean', default: false },
            out: { type: 'string', default: join(PROJECT_ROOT, 'assets/dictionary') },
        },
    });
    const parsed = Environment.safeParse(
        Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
    );
    if (!parsed.success) {
        throw new Error(z.prettifyError(parsed.error));
    }
    const { APP_VARIANT, DICTIONARY_GLOSSARIES, DICTIONARY_SOURCES, CI } = parsed.data;
    const forStore = APP_VARIANT === 'production';

    if (flags.starter && flags.full) {
        throw new Error('Give --starter or --full, not both.');
    }
    if (forStore && flags.starter) {
        throw new Error('The store variant (APP_VARIANT=production) cannot ship the starter dictionary.');
    }
    if (forStore && !DICTIONARY_GLOSSARIES) {
        throw new Error(
            'The terms of the Padakanaja glossaries are unconfirmed, so the store variant needs a decision: ' +
                'set DICTIONARY_GLOSSARIES to include or exclude. See docs/data.md.',
        );
    }
    const needsFull = flags.full || forStore || CI === 'true';
    return {
        kind: flags.starter ? 'starter' : needsFull ? 'full' : 'best',
        glossaries: DICTIONARY_GLOSSARIES !== 'exclude',
        ifStale: flags['if-stale'],
        listUnconfirmed: flags.unconfirmed,
        outDir: resolve(flags.out),
        sourcesDir: DICTIONARY_SOURCES && resolve(DICTIONARY_SOURCES),
    };
}
