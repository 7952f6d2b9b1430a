// Checksums, in hex.

import { createHash } from 'node:crypto';

export function digest(bytes: Uint8Array | string, algorithm: 'sha256' | 'md5' = 'sha256'): string {
    return createHash(algorithm).update(bytes).digest('hex');
}
