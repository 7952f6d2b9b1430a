// The databases' files in a browser, where expo-sqlite keeps them in the origin's private file system.

import { Asset } from 'expo-asset';
import { deleteDatabaseAsync, importDatabaseFromAssetAsync } from 'expo-sqlite';

import { StorageFailure } from '@/models/storage-failure';

import { DICTIONARY_ASSET, DICTIONARY_MANIFEST } from './bundled-dictionary';
import { WORKER_LOCK } from './web-worker-lock';

const DICTIONARY_NAME = 'dictionary.db';

/** Long enough for the page that a reload replaces to let go. */
const CLAIM_WAIT_MS = 1500;

let hasClaim = false;

export function dictionaryPath(): string {
    return DICTIONARY_NAME;
}

/**
 * Takes the files for this tab until it closes. Asking expo-sqlite instead would leave a second
 * tab's worker broken until a reload, and holding some of the files.
 */
export async function claimFiles(): Promise<void> {
    if (hasClaim) {
        return;
    }
    if (!window.isSecureContext) {
        throw new StorageFailure('insecure-page');
    }
    await new Promise<void>((resolve, reject) => {
        navigator.locks
            .request('databases', { signal: AbortSignal.timeout(CLAIM_WAIT_MS) }, () => {
                resolve();
                return new Promise<never>(() => undefined);
            })
            .catch((error: Error) =>
                reject(error.name === 'TimeoutError' ? new StorageFailure('other-tab') : error),
            );
    });
    // A worker outlives its page while it finishes a long write.
    await navigator.locks.request(WORKER_LOCK, () => undefined);
    hasClaim = true;
    // Otherwise a browser short of space may delete the diary.
    void navigator.storage.persist();
}

export function deleteDictionary(): Promise<void> {
    return deleteDatabaseAsync(DICTIONARY_NAME);
}

export async function copyDictionary(): Promise<void> {
    const response = await fetch(Asset.fromModule(DICTIONARY_ASSET).uri, {
        integrity: `sha256-${hexToBase64(DICTIONARY_MANIFEST.version)}`,
        // The HTTP cache would hold a second copy, and would serve a bad download again.
        cache: 'no-store',
    });
    const url = URL.createObjectURL(await response.blob());
    try {
        // On web an asset id is a URL, whatever its declared type.
        const assetId = url as unknown as number;
        await importDatabaseFromAssetAsync(DICTIONARY_NAME, { assetId, forceOverwrite: true });
    } finally {
        URL.revokeObjectURL(url);
    }
}

function hexToBase64(hex: string): string {
    return btoa(hex.replace(/../g, (byte) => String.fromCharCode(parseInt(byte, 16))));
}
