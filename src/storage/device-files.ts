// The databases' files on a phone. device-files.web.ts is its twin.

import { Asset } from 'expo-asset';
// The newer File API copies on the JavaScript thread, and on Android holds a whole file in memory to hash it.
import * as FileSystem from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { DICTIONARY_ASSET, DICTIONARY_MANIFEST } from './bundled-dictionary';

/** iOS backs up all but its caches. Android's backup is off, and it empties caches far more readily. */
function dictionaryUri(): string {
    const folder = Platform.OS === 'ios' ? FileSystem.cacheDirectory : FileSystem.documentDirectory;
    return `${folder}dictionary.db`;
}

/** The dictionary's path as ATTACH takes it. */
export function dictionaryPath(): string {
    return decodeURIComponent(dictionaryUri().replace(/^file:\/\//, ''));
}

/** Makes sure that nothing else is using the files. A phone runs one copy of an app. */
export async function claimFiles(): Promise<void> {}

export function deleteDictionary(): Promise<void> {
    return FileSystem.deleteAsync(dictionaryUri(), { idempotent: true });
}

/** Puts the bundled dictionary at `dictionaryPath()`. Rejects unless it matches the manifest. */
export async function copyDictionary(): Promise<void> {
    const asset = await Asset.fromModule(DICTIONARY_ASSET).downloadAsync();
    const route = { from: asset.localUri ?? asset.uri, to: dictionaryUri() };
    if (route.from.startsWith(`${FileSystem.cacheDirectory}`)) {
        // Android unpacks assets into its cache. Moving leaves one copy, and a repair must unpack again.
        asset.downloaded = false;
        await FileSystem.moveAsync(route);
    } else {
        await FileSystem.copyAsync(route);
    }
    const copy = await FileSystem.getInfoAsync(route.to, { md5: true });
    if (!copy.exists || copy.md5 !== DICTIONARY_MANIFEST.md5) {
        throw new Error('The copy of the dictionary does not match its checksum.');
    }
}
