import { readFileSync } from 'node:fs';

import { damageTable } from '@/testing/damage';
import { databaseFile, killAt, setDiskFull } from '@/testing/device';

import { openExpoConnection } from './expo-connection';
import { migrate } from './migrate';

const STEPS = [
    'CREATE TABLE Word (text TEXT)',
    'ALTER TABLE Word ADD COLUMN stars INTEGER DEFAULT 0; UPDATE Word SET stars = stars + 1',
];

const open = () => openExpoConnection('user.db');

async function openFirstFormat() {
    const db = await open();
    await migrate(db, STEPS.slice(0, 1));
    await db.runAsync('INSERT INTO Word VALUES (?)', ['ನೀರು']);
    return db;
}

async function expectMigratesWhole() {
    const db = await open();
    await migrate(db, STEPS);
    expect(await db.getAllAsync('SELECT * FROM Word', [])).toEqual([{ text: 'ನೀರು', stars: 1 }]);
}

test('an update keeps the rows, and runs each step once', async () => {
    await migrate(await openFirstFormat(), STEPS);

    await expectMigratesWhole();
});

test.each([/ALTER TABLE/, /user_version = 2/, /COMMIT/])(
    'a migration killed at %p is finished at the next launch',
    async (step) => {
        const db = await openFirstFormat();
        const killed = killAt(step);

        void migrate(db, STEPS);
        await killed;

        await expectMigratesWhole();
    },
);

test('a migration that meets a full disk is finished once there is room', async () => {
    const db = await openFirstFormat();

    setDiskFull(true);
    await expect(migrate(db, STEPS)).rejects.toThrow('disk is full');
    setDiskFull(false);

    await expectMigratesWhole();
});

test('a step that fails halfway leaves nothing of itself', async () => {
    const db = await openFirstFormat();

    await expect(migrate(db, [STEPS[0], 'DELETE FROM Word; DROP TABLE Absent'])).rejects.toThrow('Absent');

    await expectMigratesWhole();
});

test('a damaged database is not migrated', async () => {
    await (await openFirstFormat()).closeAsync();
    damageTable(databaseFile(), 'Word');
    const before = readFileSync(databaseFile());

    await expect(migrate(await open(), [STEPS[0], 'CREATE TABLE Other (id)'])).rejects.toMatchObject({
        kind: 'damaged',
    });

    expect(readFileSync(databaseFile()).equals(before)).toBe(true);
});
