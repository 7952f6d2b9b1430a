// Finds the machine's own Chromium, since Playwright's download of one is not always possible.

import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** `CHROMIUM_PATH` comes first, then the PATH. With neither, Playwright looks for its own build. */
export function chromiumOptions(): LaunchOptions {
    const onPath = COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
    return {
        executablePath: process.env.CHROMIUM_PATH || onPath || undefined,
        args: ['--disable-gpu', '--disable-quic'],
    };
}
