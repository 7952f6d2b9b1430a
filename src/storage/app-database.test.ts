import { openTestDatabase } from '@/testing/database';
import { setDiskFull } from '@/testing/device';

import type { SqlDatabase } from './sql-database';

const addNote = (db: SqlDatabase, id: string) =>
    db.runAsync("INSERT INTO Note VALUES (?, 1, 1, '', '', 'text')", [id]);
const noteIds = async (db: SqlDatabase) =>
    (await db.getAllAsync<{ id: string }>('SELECT id FROM Note ORDER BY id', [])).map(({ id }) => id);

test('a write made while a transaction is open is not rolled back with it', async () => {
    const db = await openTestDatabase();
    let outsideWrite;
    let outsideRead;

    const failing = db.transaction(async (inside) => {
        await addNote(inside, 'inside');
        outsideRead = noteIds(db);
        outsideWrite = addNote(db, 'outside');
        await addNote(inside, 'inside');
    });

    await expect(failing).rejects.toThrow('UNIQUE');
    await outsideWrite;
    expect(await outsideRead).toEqual([]);
    expect(await noteIds(db)).toEqual(['outside']);
});

test('transactions started together each run alone', async () => {
    const db = await openTestDatabase();
    const addNext = () =>
        db.transaction(async (inside) => addNote(inside, `${(await noteIds(inside)).length}`));

    await Promise.all([addNext(), addNext(), addNext()]);

    expect(await noteIds(db)).toEqual(['0', '1', '2']);
});

test('a full disk fails the write, and the next one works once there is room', async () => {
    const db = await openTestDatabase();
    await addNote(db, 'before');

    setDiskFull(true);
    await expect(db.transaction((inside) => addNote(inside, 'during'))).rejects.toThrow('disk is full');
    expect(await noteIds(db)).toEqual(['before']);

    setDiskFull(false);
    await db.transaction((inside) => addNote(inside, 'later'));
    expect(await noteIds(db)).toEqual(['before', 'later']);
});

test('a full disk is reported as such when SQLite has rolled the transaction back itself', async () => {
    const db = await openTestDatabase();
    await db.execAsync('PRAGMA max_page_count = 1');

    const saving = db.transaction((inside) =>
        inside.runAsync("INSERT INTO Note VALUES ('long', 1, 1, '', '', ?)", ['ನೀರು'.repeat(5000)]),
    );

    await expect(saving).rejects.toThrow('disk is full');
    expect(await noteIds(db)).toEqual([]);
});

test('an answer cannot be saved without its quiz', async () => {
    const db = await openTestDatabase();

    const saving = db.execAsync(`INSERT INTO QuizAnswer VALUES (9, 0, 'en', 'a', 'a', '[1,2,3,4]', 0, 1)`);

    await expect(saving).rejects.toThrow('FOREIGN KEY');
});
