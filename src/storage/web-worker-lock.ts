// The Web Lock that SQLite's worker holds for as long as it lives, and so has the files open.

export const WORKER_LOCK = 'database-worker';
