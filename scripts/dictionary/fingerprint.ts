// One checksum over all that decides a dictionary's bytes, so that `--if-stale` can skip a build.

import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { digest } from './digest';
import { PROJECT_ROOT } from './settings';

/** The build's own code, and the app's code that it shares. */
const CODE = [
    'scripts/dictionary',
    'src/language',
    'src/search',
    'src/models/entry.ts',
    'src/storage/dictionary-schema.ts',
    'src/storage/search-index.ts',
    'package-lock.json',
];

/** The sources count through their checksums in `dataDir`, so they need not be at hand. */
export function fingerprint(dataDir: string, kind: 'full' | 'starter', glossaries: boolean): string {
    const files = [dataDir, ...CODE.map((path) => join(PROJECT_ROOT, path))].flatMap(listFiles);
    return digest([kind, glossaries, ...files.map((file) => digest(readFileSync(file)))].join());
}

function listFiles(path: string): string[] {
    if (!existsSync(path)) {
        return [];
    }
    if (statSync(path).isFile()) {
        return path.endsWith('.test.ts') ? [] : [path];
    }
    return readdirSync(path)
        .sort()
        .flatMap((name) => listFiles(join(path, name)));
}
