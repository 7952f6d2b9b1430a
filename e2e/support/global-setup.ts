// Serves the web export for one run of the browser tests.

import { serveWebExport } from '../../scripts/support/web-export';

export default async function serve(): Promise<() => void> {
    const { origin, close } = await serveWebExport();
    process.env.APP_ORIGIN = origin;
    return close;
}
