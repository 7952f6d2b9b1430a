// Mends blobs in expo-sqlite's web worker, to which metro.config.js gives this in place of its own module.
//
// The worker returns a blob as a view of SQLite's memory. The next row overwrites it, and posting
// it to the page copies the whole heap. A browser test of any suggestion fails without this.

import { Factory as createApi } from '../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-api';

export * from '../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-constants';

export function Factory(wasmModule) {
    const api = createApi(wasmModule);
    const viewBlob = api.column_blob;
    api.column_blob = (statement, column) => viewBlob(statement, column).slice();
    return api;
}
