// The part of expo-file-system's legacy API that the app uses, over real files.

import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { device, NEVER, survives } from '../device';

interface Route {
    from: string;
    to: string;
}

export const fileSystem = {
    get documentDirectory() {
        return pathToFileURL(`${device.folder}/documents/`).href;
    },
    get cacheDirectory() {
        return pathToFileURL(`${device.folder}/caches/`).href;
    },

    /** Like a phone's, it writes straight to the final path, and a fault leaves half a file there. */
    async copyAsync({ from, to }: Route) {
        const bytes = readFileSync(fileURLToPath(from));
        writeFileSync(fileURLToPath(to), bytes.subarray(0, bytes.length / 2));
        if (device.isDiskFull) {
            throw new Error('No space left on device');
        }
        if (!survives('copy')) {
            return NEVER;
        }
        writeFileSync(fileURLToPath(to), bytes);
        device.copies += 1;
    },
    async moveAsync({ from, to }: Route) {
        renameSync(fileURLToPath(from), fileURLToPath(to));
    },
    async deleteAsync(uri: string, { idempotent = false } = {}) {
        rmSync(fileURLToPath(uri), { force: idempotent });
    },
    async getInfoAsync(uri: string) {
        const path = fileURLToPath(uri);
        if (!existsSync(path)) {
            return { exists: false };
        }
        return { exists: true, md5: createHash('md5').update(readFileSync(path)).digest('hex') };
    },
};
