// The phone under a test: its files, the dictionary in the app's bundle, and its faults.

import type Database from 'better-sqlite3';
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import type { DictionaryManifest } from '@/models/dictionary-manifest';

import { newTestFolder, STARTER_DICTIONARY } from './folders';

/** A step is a statement's SQL, or `copy` in the middle of copying a file. */
type StepTest = (step: string) => boolean;

interface Device {
    /** The space in its name is there to catch a path that is left URL-encoded. */
    folder: string;
    bundled: { path: string; manifest: DictionaryManifest };
    isDiskFull: boolean;
    /** How many times the dictionary has been copied out of the bundle. */
    copies: number;
    /** The running app's connections. */
    connections: Set<Database.Database>;
    killAt?: { isDue: StepTest; onKilled: () => void };
}

function freshDevice(): Device {
    const folder = join(newTestFolder(), 'the phone');
    for (const name of ['documents/SQLite', 'caches']) {
        mkdirSync(join(folder, name), { recursive: true });
    }
    const manifest = JSON.parse(readFileSync(join(dirname(STARTER_DICTIONARY), 'manifest.json'), 'utf8'));
    return {
        folder,
        bundled: { path: STARTER_DICTIONARY, manifest },
        isDiskFull: false,
        copies: 0,
        connections: new Set(),
        killAt: undefined,
    };
}

export const device = freshDevice();

export function resetDevice(): void {
    killProcess();
    Object.assign(device, freshDevice());
}

export function databaseFile(name = 'user.db'): string {
    return join(device.folder, 'documents/SQLite', name);
}

/** While the disk is full, every write to a database and every copy of a file fails. */
export function setDiskFull(isFull: boolean): void {
    device.isDiskFull = isFull;
}

/** Ends the app's hold on its files: open transactions are lost, and its calls never answer again. */
export function killProcess(): void {
    device.connections.forEach((connection) => connection.close());
    device.connections.clear();
}

/** Kills the app just before the first step that matches, and resolves once it has. */
export function killAt(step: RegExp): Promise<void> {
    return new Promise((onKilled) => {
        device.killAt = { isDue: (text) => step.test(text), onKilled };
    });
}

/** For stand-ins: whether the app lives to take `step`. */
export function survives(step: string): boolean {
    const { killAt: plan } = device;
    if (!plan?.isDue(step)) {
        return true;
    }
    device.killAt = undefined;
    killProcess();
    plan.onKilled();
    return false;
}

/** What a killed app's call returns. */
export const NEVER = new Promise<never>(() => undefined);
