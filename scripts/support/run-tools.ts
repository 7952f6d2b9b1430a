// Runs the dictionary build and the Expo CLI for `npm start` and `npm run build`.

import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

const ROOT = join(__dirname, '../..');

/** The app uses none of Expo's hosted services, and with these the CLI asks them for nothing. */
const EXPO_DEFAULTS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Ends this process too if the tool fails, since the tool has already said why. */
function runNode(args: string[]): void {
    const { status } = spawnSync(process.execPath, args, {
        cwd: ROOT,
        env: { ...EXPO_DEFAULTS, ...process.env },
        stdio: 'inherit',
    });
    if (status !== 0) {
        process.exit(status ?? 1);
    }
}

export function buildDictionaryIfStale(): void {
    runNode(['--import', 'tsx', 'scripts/dictionary/main.ts', '--if-stale']);
}

export function exportForWeb(): void {
    runNode(['--import', 'tsx', 'scripts/export.ts', '--platform', 'web']);
}

export function runExpo(args: string[]): void {
    runNode([require.resolve('expo/bin/cli'), ...args]);
}
