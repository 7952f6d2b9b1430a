// The dictionary in the test phone's bundle, and expo-asset's way to it.

import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';

import { device } from '../device';
import { fileSystem } from './expo-file-system';

export const bundledDictionary = {
    DICTIONARY_ASSET: -1,
    get DICTIONARY_MANIFEST() {
        return device.bundled.manifest;
    },
};

/** iOS hands out the file in the bundle. Android unpacks it into the cache, and remembers that it has. */
export const dictionaryAsset = {
    downloaded: false,
    localUri: '',
    async downloadAsync() {
        const from = pathToFileURL(device.bundled.path).href;
        if (Platform.OS === 'ios') {
            this.localUri = from;
        } else if (!this.downloaded) {
            this.localUri = `${fileSystem.cacheDirectory}ExponentAsset.db`;
            await fileSystem.copyAsync({ from, to: this.localUri });
            this.downloaded = true;
        }
        return this;
    },
};
