// Why the databases could not be opened.

/**
 * - `other-tab`: on web, another tab has the files.
 * - `insecure-page`: on web, the page's address gives it no file storage.
 * - `newer-format`: a later release wrote the user's database.
 * - `damaged`: the user's database is corrupt.
 * - `dictionary`: the bundled dictionary could not be copied.
 */
export type StorageFailureKind =
    'other-tab' | 'insecure-page' | 'newer-format' | 'damaged' | 'dictionary' | 'unknown';

export class StorageFailure extends Error {
    readonly kind: StorageFailureKind;

    /** `cause` gives the message, which is technical detail for a bug report. */
    constructor(kind: StorageFailureKind, cause?: unknown) {
        super(cause instanceof Error ? cause.message : '', { cause });
        this.kind = kind;
    }
}
