// Serves the web export as a static host would, for the browser tests and benchmarks.

import { once } from 'node:events';
import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import sirv from 'sirv';

import { exportForWeb } from './run-tools';

export interface ServedExport {
    /** Such as `http://127.0.0.1:41234`. */
    origin: string;
    close(): void;
}

/**
 * Serves a copy outside the checkout, which shows that the export needs nothing else. It exports the
 * app first if there is no export, and `WEB_EXPORT` names another.
 */
export async function serveWebExport(): Promise<ServedExport> {
    const source = resolve(process.env.WEB_EXPORT || join(__dirname, '../../dist/web'));
    if (!process.env.WEB_EXPORT && !existsSync(join(source, 'index.html'))) {
        exportForWeb();
    }
    const copy = mkdtempSync(join(tmpdir(), 'dictionary-web-'));
    cpSync(source, copy, { recursive: true });

    const server = createServer(sirv(copy, { single: true, etag: true })).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return {
        origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        close: () => {
            server.close().closeAllConnections();
            rmSync(copy, { recursive: true });
        },
    };
}
