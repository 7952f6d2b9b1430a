// The tables of the read-only dictionary file. Queries name them without a schema, so that they
// run both on the file itself and where it is attached to the user's database.

import { COMMON_FREQUENCY } from '@/models/entry';

export const DICTIONARY_SCHEMA = `
    CREATE TABLE Entry (
        id INTEGER PRIMARY KEY,
        lang TEXT NOT NULL,
        headword TEXT NOT NULL,
        normalized TEXT NOT NULL,
        romanized TEXT,
        pos TEXT,
        frequency INTEGER NOT NULL
    );
    CREATE UNIQUE INDEX EntryByWord ON Entry (lang, normalized);
    CREATE INDEX CommonEntry ON Entry (lang, frequency, pos) WHERE frequency >= ${COMMON_FREQUENCY};

    CREATE TABLE Sense (
        entryId INTEGER NOT NULL,
        "order" INTEGER NOT NULL CHECK ("order" BETWEEN 1 AND 99),
        gloss TEXT NOT NULL,
        pos TEXT,
        targetEntryId INTEGER,
        id INTEGER GENERATED ALWAYS AS (entryId * 100 + "order") VIRTUAL,
        PRIMARY KEY (entryId, "order")
    ) WITHOUT ROWID;

    CREATE TABLE Antonym (
        entryId INTEGER NOT NULL,
        antonymEntryId INTEGER NOT NULL,
        PRIMARY KEY (entryId, antonymEntryId)
    ) WITHOUT ROWID;

    CREATE TABLE SearchIndex (
        lang TEXT NOT NULL,
        part TEXT NOT NULL,
        bytes BLOB NOT NULL,
        PRIMARY KEY (lang, part)
    );
`;
