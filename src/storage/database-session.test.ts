import {
    copyFileSync,
    readdirSync,
    readFileSync,
    rmSync,
    statSync,
    truncateSync,
    writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';
import { Platform } from 'react-native';

import { damageBytes, damageTable } from '@/testing/damage';
import { bundleDictionary } from '@/testing/database';
import { databaseFile, device, killAt, killProcess, setDiskFull } from '@/testing/device';
import { newTestFolder } from '@/testing/folders';

import { writeDictionary } from '../../scripts/dictionary/write-dictionary';
import { createDatabaseSession, type SessionStatus } from './database-session';
import { dictionaryPath } from './device-files';
import type { SqlDatabase } from './sql-database';

const word = (headword: string, gloss: string) => ({
    lang: 'en' as const,
    headword,
    frequency: 9000,
    senses: [{ gloss, pos: 'noun' as const }],
});

const SAVED_MEANING = `
    SELECT gloss FROM StudyItem JOIN Entry USING (lang, normalized) JOIN Sense ON entryId = Entry.id`;

/** Kills the running app, if any, and starts another. */
function launch() {
    killProcess();
    let onFailure: (status: SessionStatus & { phase: 'failed' }) => void;
    const failed = new Promise<SessionStatus & { phase: 'failed' }>((resolve) => (onFailure = resolve));
    const { database, open } = createDatabaseSession(
        (status) => status.phase === 'failed' && onFailure(status),
    );
    void open();
    return { db: database, failed };
}

async function saveRecords(db: SqlDatabase) {
    await db.execAsync(`
        INSERT INTO Note (id, createdAt, updatedAt, title, searchText, body) VALUES ('a', 1, 1, '', '', 'ನನ್ನ ದಿನ');
        INSERT INTO StudyItem (lang, normalized, headword, addedAt) VALUES ('en', 'water', 'water', 1)`);
}

async function runAppOnce() {
    await saveRecords(launch().db);
    killProcess();
}

async function expectNothingLost(db: SqlDatabase) {
    expect(await db.getAllAsync(SAVED_MEANING, [])).toEqual([{ gloss: 'ನೀರು' }]);
    expect(await db.getAllAsync('SELECT body FROM Note', [])).toEqual([{ body: 'ನನ್ನ ದಿನ' }]);
}

beforeEach(() => bundleDictionary([word('water', 'ನೀರು'), word('zeal', 'ಹುರುಪು')]));

describe.each(['android', 'ios'] as const)('the dictionary on %s', (os) => {
    beforeEach(() => jest.replaceProperty(Platform, 'OS', os));

    test('is copied at the first launch only', async () => {
        await runAppOnce();

        await expectNothingLost(launch().db);
        expect(device.copies).toBe(1);
    });

    test('is replaced by an update with other ids, which leaves one copy and the user file untouched', async () => {
        await runAppOnce();
        const before = readFileSync(databaseFile());
        await bundleDictionary([word('air', 'ಗಾಳಿ'), word('water', 'ನೀರು')]);

        const { db } = launch();

        await expectNothingLost(db);
        expect(await db.getFirstAsync('SELECT headword FROM Entry WHERE id = 1', [])).toEqual({
            headword: 'air',
        });
        expect(readFileSync(databaseFile()).equals(before)).toBe(true);
        const files = readdirSync(device.folder, { recursive: true, encoding: 'utf8' }).filter((name) =>
            name.includes('.'),
        );
        expect(files.map((name) => basename(name)).sort()).toEqual(['dictionary.db', 'user.db']);
    });

    test.each([/CREATE TABLE Note/, /^copy$/, /dictionary.user_version =/])(
        'is whole after a first launch that was killed at %p',
        async (step) => {
            const killed = killAt(step);
            launch();
            await killed;

            await runAppOnce();

            await expectNothingLost(launch().db);
        },
    );

    test.each<[string, (path: string) => unknown]>([
        ['is deleted', (path) => rmSync(path)],
        ['is emptied', (path) => truncateSync(path)],
        ['is cut short', (path) => truncateSync(path, statSync(path).size / 2)],
        ['loses its header', (path) => damageBytes(path, 0, 100)],
        ['loses its schema', (path) => damageBytes(path, 100, 16384)],
        ['has a bad page that only a query meets', (path) => damageTable(path, 'Sense')],
        [
            'is swapped for one with other ids',
            async (path) => {
                const other = join(newTestFolder(), 'other.db');
                await writeDictionary(other, [word('air', 'ಗಾಳಿ'), word('water', 'ಜಲ')]);
                copyFileSync(other, path);
            },
        ],
    ])('is copied again if it %s', async (_, damage) => {
        await runAppOnce();
        await damage(dictionaryPath());

        await expectNothingLost(launch().db);
        expect(device.copies).toBe(2);
    });

    test('is refused when the copy does not match its checksum', async () => {
        damageTable(device.bundled.path, 'Antonym');

        expect((await launch().failed).failure.kind).toBe('dictionary');
        expect((await launch().failed).failure.message).toContain('checksum');
    });

    test('waits for room on a full disk, and then answers the calls that were waiting', async () => {
        await runAppOnce();
        await bundleDictionary([word('water', 'ನೀರು')]);
        setDiskFull(true);

        const { db, failed } = launch();
        const waiting = expectNothingLost(db);
        const { failure, retry } = await failed;
        setDiskFull(false);
        retry();

        expect(failure.kind).toBe('dictionary');
        await waiting;
    });
});

test('a transaction that meets a bad dictionary page is saved once, before later writes', async () => {
    await runAppOnce();
    damageTable(dictionaryPath(), 'Sense');
    const { db } = launch();

    await Promise.all([
        db.transaction(async (inside) => {
            await inside.execAsync('UPDATE StudyItem SET correctStreak = correctStreak + 1');
            await inside.getAllAsync(SAVED_MEANING, []);
        }),
        db.execAsync('UPDATE StudyItem SET correctStreak = correctStreak * 10'),
    ]);

    expect(await db.getAllAsync('SELECT correctStreak FROM StudyItem', [])).toEqual([{ correctStreak: 10 }]);
});

test('a full disk does not keep the app from opening and reading', async () => {
    await runAppOnce();
    setDiskFull(true);

    await expectNothingLost(launch().db);
});

describe("the user's database", () => {
    function setFormat(path: string, format: number) {
        const bytes = readFileSync(path);
        bytes.writeUInt32BE(format, 60);
        writeFileSync(path, bytes);
    }

    test.each<[string, (path: string) => void, string]>([
        ['is from a newer release', (path) => setFormat(path, 99), 'newer-format'],
        ['has lost its header', (path) => damageBytes(path, 0, 100), 'damaged'],
        ['has lost its schema', (path) => damageBytes(path, 100, 4096), 'damaged'],
        ['is cut short', (path) => truncateSync(path, 8192), 'damaged'],
        ['has a bad page that only a query meets', (path) => damageTable(path, 'Note'), 'damaged'],
    ])('is reported and left as it is if it %s', async (_, damage, kind) => {
        await runAppOnce();
        damage(databaseFile());
        const before = readFileSync(databaseFile());

        const { db, failed } = launch();
        void db.getAllAsync('SELECT body FROM Note', []);

        expect((await failed).failure.kind).toBe(kind);
        expect(readFileSync(databaseFile()).equals(before)).toBe(true);
        expect(device.copies).toBe(1);
    });

    test('still gives its other tables after Retry, when one is damaged', async () => {
        await runAppOnce();
        damageTable(databaseFile(), 'Note');
        const { db, failed } = launch();
        const notes = db.getAllAsync('SELECT body FROM Note', []);

        (await failed).retry();

        await expect(notes).rejects.toThrow('malformed');
        expect(await db.getAllAsync(SAVED_MEANING, [])).toEqual([{ gloss: 'ನೀರು' }]);
    });
});
