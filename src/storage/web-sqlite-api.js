// Mends expo-sqlite's web worker, to which metro.config.js gives this in place of its own module.

import { Factory as createApi } from '../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-api';
import { WORKER_LOCK } from './web-worker-lock';

export * from '../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-constants';

export function Factory(wasmModule) {
    void navigator.locks.request(WORKER_LOCK, () => new Promise(() => undefined));

    const api = createApi(wasmModule);
    // The worker returns a blob as a view of SQLite's memory. The next row overwrites it, and posting
    // it to the page copies the whole heap. A browser test of any suggestion fails without this.
    const viewBlob = api.column_blob;
    api.column_blob = (statement, column) => viewBlob(statement, column).slice();
    return api;
}
