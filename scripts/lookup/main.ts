// `npm run lookup`: the app's own search, from a terminal.

import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { LANGUAGES } from '@/models/entry';
import { SEARCH_DIRECTIONS } from '@/models/suggestions';

import { openBuiltDictionary } from '../support/built-dictionary';
import { readHeadwords } from '../support/headwords';
import { runCommand } from '../support/run-command';
import { describeForPeople, entryAsJson, suggestionsAsJson } from './answers';

const USAGE = `Usage: npm run -s lookup -- [options] [word]

With no word, reads one query a line from standard input.

  --direction auto|en_kn|kn_en   The search direction (auto)
  --json                         One line of JSON for each query
  --json --entry                 The entry of each word, or null
  --list en|kn                   Every headword, a tab, and its frequency
  --dictionary FILE              Another dictionary than the app's`;

const Choices = z.object({ direction: z.enum(SEARCH_DIRECTIONS), list: z.enum(LANGUAGES).optional() });

async function main(): Promise<void> {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: {
            direction: { type: 'string', default: 'auto' },
            json: { type: 'boolean' },
            entry: { type: 'boolean' },
            list: { type: 'string' },
            dictionary: { type: 'string' },
            help: { type: 'boolean' },
        },
    });
    const choices = Choices.safeParse(values);
    if (!choices.success) {
        throw new Error(`${z.prettifyError(choices.error)}\n\n${USAGE}`);
    }
    const { direction, list } = choices.data;
    if (values.help || (!list && positionals.length === 0 && process.stdin.isTTY)) {
        console.log(USAGE);
        return;
    }

    const db = openBuiltDictionary(values.dictionary);
    if (list) {
        const words = await readHeadwords(db, list);
        console.log(words.map(({ headword, frequency }) => `${headword}\t${frequency}`).join('\n'));
        return;
    }
    const asJson = values.entry ? entryAsJson : suggestionsAsJson;
    const answer = values.json ? asJson : describeForPeople;
    const queries =
        positionals.length > 0
            ? [positionals.join(' ')]
            : createInterface({ input: process.stdin, crlfDelay: Infinity });
    for await (const query of queries) {
        console.log(await answer(db, query, direction));
    }
}

// A reader such as `head` may stop early.
process.stdout.on('error', () => process.exit());
runCommand(main);
