// Finds the source files, downloading them once if need be, and verifies their checksums.

import { parse } from 'csv-parse/sync';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import pMap from 'p-map';
import writeFileAtomic from 'write-file-atomic';

import { digest } from '../digest';
import { PROJECT_ROOT } from '../settings';

const PARALLEL_DOWNLOADS = 8;
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** A line of data/sources.tsv. */
export interface SourceFile {
    /** Its path in the sources' folder. */
    file: string;
    repository: string;
    commit: string;
    /** Its path in the repository. */
    path: string;
    sha256: string;
}

/** Where to look, in this order. */
export interface SourcePlaces {
    chosenDir?: string;
    sharedDir: string;
    cacheDir: string;
    /** Serves `<repository>/<commit>/<path>`. */
    host: string;
}

export const USUAL_PLACES: SourcePlaces = {
    sharedDir: join(PROJECT_ROOT, '../shared/sources'),
    cacheDir: join(PROJECT_ROOT, '.cache/sources'),
    host: 'https://raw.githubusercontent.com',
};

/** The sources are not here and can't be downloaded. A wrong file is a plain `Error` instead. */
export class SourcesUnavailable extends Error {}

export function readSourceList(dataDir: string): SourceFile[] {
    return parse<SourceFile>(readFileSync(join(dataDir, 'sources.tsv')), { columns: true, delimiter: '\t' });
}

/** Gives the folder that holds every one of `files`, verified. */
export async function locateSources(
    files: readonly SourceFile[],
    { chosenDir, sharedDir, cacheDir, host }: SourcePlaces,
    report: (line: string) => void,
): Promise<string> {
    const folder = chosenDir ?? (existsSync(sharedDir) ? sharedDir : undefined);
    if (folder !== undefined) {
        const wrong = files.find((source) => !isIntact(folder, source));
        if (wrong) {
            const path = join(folder, wrong.file);
            throw new Error(`${path} ${existsSync(path) ? 'has the wrong checksum' : 'is missing'}.`);
        }
        return folder;
    }

    const missing = files.filter((source) => !isIntact(cacheDir, source));
    if (missing.length > 0) {
        report(`Downloading ${missing.length} source files into ${cacheDir}`);
        await pMap(missing, (source) => download(source, host, cacheDir), {
            concurrency: PARALLEL_DOWNLOADS,
        });
    }
    return cacheDir;
}

function isIntact(folder: string, { file, sha256 }: SourceFile): boolean {
    const path = join(folder, file);
    return existsSync(path) && digest(readFileSync(path)) === sha256;
}

async function download(source: SourceFile, host: string, cacheDir: string): Promise<void> {
    const path = source.path.split('/').map(encodeURIComponent).join('/');
    const url = `${host}/${source.repository}/${source.commit}/${path}`;
    const bytes = await fetchBytes(url).catch((cause: Error) => {
        throw new SourcesUnavailable(`Could not download ${source.file} from ${host}: ${cause.message}.`, {
            cause,
        });
    });
    if (digest(bytes) !== source.sha256) {
        throw new Error(`${source.file}, downloaded from ${url}, has the wrong checksum.`);
    }
    const target = join(cacheDir, source.file);
    mkdirSync(dirname(target), { recursive: true });
    await writeFileAtomic(target, bytes);
}

async function fetchBytes(url: string): Promise<Buffer> {
    const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
    if (!response.ok) {
        throw new Error(`HTTP ${response.status}`);
    }
    return Buffer.from(await response.arrayBuffer());
}
