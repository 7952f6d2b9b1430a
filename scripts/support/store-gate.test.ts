import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { newTestFolder } from '@/testing/folders';

import { assertFitForStore } from './store-gate';

const FULL = { kind: 'full', glossaries: false };

function project(manifest: object | null, imports = ['./ads-network', './billing-store']) {
    const root = newTestFolder();
    const write = (path: string, text: string) => {
        mkdirSync(dirname(join(root, path)), { recursive: true });
        writeFileSync(join(root, path), text);
    };
    write(
        'src/services/choose-services.ts',
        imports.map((name) => `import { make } from '${name}';`).join('\n'),
    );
    if (manifest) {
        write('assets/dictionary/manifest.json', JSON.stringify(manifest));
    }
    return root;
}

test('the store variant builds with a decision, the full dictionary and real services', () => {
    expect(() => assertFitForStore(project(FULL), 'exclude')).not.toThrow();
    expect(() => assertFitForStore(project({ ...FULL, glossaries: true }), 'include')).not.toThrow();
});

test.each([undefined, '', 'yes'])('it stops while DICTIONARY_GLOSSARIES is %p', (decision) => {
    expect(() => assertFitForStore(project(FULL), decision)).toThrow('Set DICTIONARY_GLOSSARIES');
});

test.each([
    [null, 'There is no dictionary'],
    [{ ...FULL, kind: 'starter' }, 'is the starter'],
    [{ ...FULL, glossaries: true }, 'not built with DICTIONARY_GLOSSARIES=exclude'],
])('it stops on the dictionary %j', (manifest, reason) => {
    expect(() => assertFitForStore(project(manifest), 'exclude')).toThrow(reason);
});

test('it names each service that is still the local version', () => {
    const both = project(FULL, ['./ads-local', '@/services/billing-local']);
    const billingOnly = project(FULL, ['./ads-network', './billing-local']);

    expect(() => assertFitForStore(both, 'exclude')).toThrow(/local ads[^]*local billing/);
    expect(() => assertFitForStore(billingOnly, 'exclude')).toThrow(/yet:\n- \S+ uses the local billing/);
});
