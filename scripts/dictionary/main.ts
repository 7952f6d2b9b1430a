// `npm run dictionary -- [--starter | --full] [--if-stale] [--unconfirmed] [--out DIR]`. See docs/data.md.

import { join } from 'node:path';

import { runCommand } from '../support/run-command';
import { buildDictionary } from './build';
import { PROJECT_ROOT, readSettings } from './settings';
import { USUAL_PLACES } from './sources/locate';

function report(line: string): void {
    console.log(`${process.uptime().toFixed(0).padStart(3)} s  ${line}`);
}

runCommand(async () => {
    const settings = readSettings(process.argv.slice(2), process.env);
    await buildDictionary(settings, { dataDir: join(PROJECT_ROOT, 'data'), places: USUAL_PLACES, report });
});
