// The dictionary's own sources, for the measures that read running text from them.

import path from 'node:path';

import { PROJECT_ROOT } from '../dictionary/settings';
import { locateSources, readSourceList, USUAL_PLACES } from '../dictionary/sources/locate';
import { readSources, type Sources } from '../dictionary/sources/read-sources';

export const DATA_DIR = path.join(PROJECT_ROOT, 'data');

/** From wherever the build finds them. */
export async function loadSources(): Promise<Sources> {
    const files = readSourceList(DATA_DIR);
    const places = { ...USUAL_PLACES, chosenDir: process.env.DICTIONARY_SOURCES || undefined };
    return readSources(await locateSources(files, places, console.error), files);
}
