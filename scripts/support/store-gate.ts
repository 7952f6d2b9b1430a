// Stops the store variant while anything in it is unfit to sell.

import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { DictionaryManifest } from '@/models/dictionary-manifest';

const MANIFEST = 'assets/dictionary/manifest.json';
const CHOOSER = 'src/services/choose-services.ts';

/**
 * Throws with every reason at once.
 *
 * @param glossaries The value of `DICTIONARY_GLOSSARIES`.
 */
export function assertFitForStore(root: string, glossaries: string | undefined): void {
    const reasons = [...dictionaryReasons(root, glossaries), ...serviceReasons(root)];
    if (reasons.length > 0) {
        const list = reasons.map((reason) => `\n- ${reason}`).join('');
        throw new Error(`The store variant (APP_VARIANT=production) cannot be built yet:${list}`);
    }
}

function dictionaryReasons(root: string, glossaries: string | undefined): string[] {
    if (glossaries !== 'include' && glossaries !== 'exclude') {
        return ["The glossaries' terms are unconfirmed. Set DICTIONARY_GLOSSARIES to include or exclude."];
    }
    const rebuild = 'Run "npm run dictionary" with the same settings.';
    if (!existsSync(join(root, MANIFEST))) {
        return [`There is no dictionary. ${rebuild}`];
    }
    const manifest: DictionaryManifest = JSON.parse(readFileSync(join(root, MANIFEST), 'utf8'));
    if (manifest.kind !== 'full') {
        return [`The dictionary is the starter. ${rebuild}`];
    }
    if (manifest.glossaries !== (glossaries === 'include')) {
        return [`The dictionary was not built with DICTIONARY_GLOSSARIES=${glossaries}. ${rebuild}`];
    }
    return [];
}

/** Reads the chooser as text, since it imports modules that only the app can load. */
function serviceReasons(root: string): string[] {
    const source = readFileSync(join(root, CHOOSER), 'utf8');
    return ['ads', 'billing']
        .filter((service) => new RegExp(`/${service}-local['"]`).test(source))
        .map((service) => `${CHOOSER} uses the local ${service}. See docs/services.md.`);
}
