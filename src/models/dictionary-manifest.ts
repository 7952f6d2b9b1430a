// What the dictionary build records beside the database file.

import type { Lang } from './entry';

export interface DictionaryManifest {
    /** The file's SHA-256, in hex. */
    version: string;
    /** The file's MD5, in hex: the only digest that phones compute natively from a path. */
    md5: string;
    bytes: number;
    kind: 'full' | 'starter';
    glossaries: boolean;
    headwords: Record<Lang, number>;
}
