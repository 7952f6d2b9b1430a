// What `npm run dictionary` wrote. `require` lets the type checker pass before it has run.

import type { DictionaryManifest } from '@/models/dictionary-manifest';

export const DICTIONARY_MANIFEST: DictionaryManifest = require('../../assets/dictionary/manifest.json');

/** Metro's reference to the file, for expo-asset. */
export const DICTIONARY_ASSET: number = require('../../assets/dictionary/dictionary.db');
