// `npm run dictionary -- [--starter | --full] [--if-stale] [--out DIR]`. See docs/data.md.

import { join } from 'node:path';

import { buildDictionary } from './build';
import { PROJECT_ROOT, readSettings } from './settings';
import { USUAL_PLACES } from './sources/locate';

function report(line: string): void {
    console.log(`${process.uptime().toFixed(0).padStart(3)} s  ${line}`);
}

async function main(): Promise<void> {
    const settings = readSettings(process.argv.slice(2), process.env);
    await buildDictionary(settings, { dataDir: join(PROJECT_ROOT, 'data'), places: USUAL_PLACES, report });
}

main().catch((error: Error) => {
    console.error(`The dictionary was not built. ${error.message}`);
    process.exitCode = 1;
});
