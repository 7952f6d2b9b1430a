// Tells SQLite's errors apart. Only their English text is the same on Android, iOS and the web.

/** SQLITE_CORRUPT, in its two wordings, or SQLITE_NOTADB. */
const CORRUPTION = /database disk image is malformed|malformed database schema|file is not a database/;

export function isCorruption(error: unknown): boolean {
    return error instanceof Error && CORRUPTION.test(error.message);
}
