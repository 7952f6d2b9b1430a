// The dictionary build from end to end: choose the kind, skip if current, compile, publish, sum up.

import { compile } from './compile';
import { fingerprint } from './fingerprint';
import { isCurrent, publish } from './output';
import type { BuildSettings } from './settings';
import { readCoreList } from './sources/core-list';
import { locateSources, readSourceList, type SourcePlaces, SourcesUnavailable } from './sources/locate';
import { isGlossary, NO_SOURCES, readSources } from './sources/read-sources';
import { readVulgarWords } from './sources/word-lists';
import { summarize } from './summary';

const STARTER_NOTICE = 'This is the STARTER dictionary: everyday words only.';

export interface Surroundings {
    /** Holds the core list and the list of sources. */
    dataDir: string;
    places: SourcePlaces;
    report: (line: string) => void;
}

export async function buildDictionary(
    settings: BuildSettings,
    { dataDir, places, report }: Surroundings,
): Promise<void> {
    const { outDir, glossaries, ifStale } = settings;
    const fullPrint = fingerprint(dataDir, 'full', glossaries);
    if (ifStale && settings.kind !== 'starter' && isCurrent(outDir, fullPrint)) {
        report('The dictionary is up to date.');
        return;
    }

    const files = readSourceList(dataDir).filter((file) => glossaries || !isGlossary(file));
    const folder =
        settings.kind === 'starter'
            ? undefined
            : await locateSources(files, { ...places, chosenDir: settings.sourcesDir }, report).catch(
                  (error: unknown) => {
                      if (settings.kind === 'full' || !(error instanceof SourcesUnavailable)) {
                          throw error;
                      }
                      report(`${error.message} Run this again with a network for the full dictionary.`);
                      return undefined;
                  },
              );
    const print = folder ? fullPrint : fingerprint(dataDir, 'starter', false);
    if (ifStale && !folder && isCurrent(outDir, print)) {
        report(`The dictionary is up to date. ${STARTER_NOTICE}`);
        return;
    }

    report(folder ? `Reading the sources in ${folder}` : 'Reading the core list');
    const core = readCoreList(dataDir);
    const compiled = compile(
        core,
        folder ? readSources(folder, files) : NO_SOURCES,
        readVulgarWords(dataDir),
        report,
    );

    report(`Writing ${outDir}`);
    const about = folder
        ? ({ kind: 'full', glossaries } as const)
        : ({ kind: 'starter', glossaries: false } as const);
    const manifest = await publish(outDir, compiled.words, about, print);
    if (settings.listUnconfirmed) {
        const unconfirmed = compiled.corePairs.filter(({ confirmed }) => !confirmed);
        unconfirmed.forEach(({ place, english, kannada }) => report(`${place}\t${english}\t${kannada}`));
    }
    summarize(manifest, compiled).forEach((line) => report(line));
    if (!folder) {
        report(STARTER_NOTICE);
    }
}
