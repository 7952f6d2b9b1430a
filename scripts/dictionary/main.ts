// `npm run dictionary -- [--starter | --full] [--if-stale] [--out DIR]`. See docs/data.md.

import { join } from 'node:path';

import { compile } from './compile';
import { fingerprint } from './fingerprint';
import { publish } from './output';
import { PROJECT_ROOT, readSettings } from './settings';
import { readCoreList } from './sources/core-list';

async function main(): Promise<void> {
    const settings = readSettings(process.argv.slice(2), process.env);
    const dataDir = join(PROJECT_ROOT, 'data');
    const words = compile(readCoreList(dataDir));
    console.log(
        await publish(
            settings.outDir,
            words,
            { kind: 'starter', glossaries: false },
            fingerprint(dataDir, 'starter', false),
        ),
    );
}

main().catch((error: Error) => {
    console.error(`The dictionary was not built. ${error.message}`);
    process.exitCode = 1;
});
