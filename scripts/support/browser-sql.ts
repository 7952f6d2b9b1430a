// Runs SQL on the web app's own connection, so that browser tests and benchmarks can set up their records.

import type { Page } from '@playwright/test';

interface Connection {
    worker: Worker;
    nativeDatabaseId: number;
}

/** Call it before the app loads. It watches expo-sqlite's messages to its worker to find the connection. */
export async function exposeSql(page: Page): Promise<(sql: string) => Promise<void>> {
    await page.addInitScript(() => {
        Worker.prototype.postMessage = new Proxy(Worker.prototype.postMessage, {
            apply(post, worker, [message, ...rest]) {
                if (message.type === 'exec') {
                    Reflect.set(window, 'connection', { worker, ...message.data });
                }
                return Reflect.apply(post, worker, [message, ...rest]);
            },
        });
    });
    return (sql) =>
        page.evaluate((source) => {
            const { worker, nativeDatabaseId }: Connection = Reflect.get(window, 'connection');
            const id = -Math.random();
            return new Promise<void>((resolve, reject) => {
                worker.addEventListener('message', ({ data }) => {
                    if (data.id === id) {
                        return data.error ? reject(new Error(data.error)) : resolve();
                    }
                });
                worker.postMessage({ type: 'exec', id, data: { nativeDatabaseId, source }, isSync: false });
            });
        }, sql);
}
