// Damages database files as failing storage would.

import Database from 'better-sqlite3';
import { readFileSync, writeFileSync } from 'node:fs';

/** Fills the first page of one table with noise. The file still opens, and its other tables still read. */
export function damageTable(path: string, table: string): void {
    const db = new Database(path, { readonly: true });
    const pageSize = db.pragma('page_size', { simple: true }) as number;
    const page = db.prepare('SELECT rootpage FROM sqlite_schema WHERE name = ?').pluck().get(table) as number;
    db.close();
    writeFileSync(path, readFileSync(path).fill(0xa5, (page - 1) * pageSize, page * pageSize));
}

/** Overwrites the bytes from `start` up to `end` with noise. */
export function damageBytes(path: string, start: number, end: number): void {
    writeFileSync(path, readFileSync(path).fill(0xa5, start, end));
}
