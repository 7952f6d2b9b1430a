// `npm run build [-- --platform android|ios|web] [--out DIR]`: exports the app to DIR/<platform>.

import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { findExportFaults } from './support/check-export';
import { runCommand } from './support/run-command';
import { buildDictionaryIfStale, runExpo } from './support/run-tools';

const PLATFORMS = ['android', 'ios', 'web'];

async function main(): Promise<void> {
    const { values } = parseArgs({
        options: {
            platform: { type: 'string', multiple: true, default: PLATFORMS },
            out: { type: 'string', default: join(__dirname, '../dist') },
        },
    });
    const platforms = z.array(z.enum(PLATFORMS)).safeParse(values.platform);
    if (!platforms.success) {
        throw new Error(`--platform takes one of: ${PLATFORMS.join(', ')}.`);
    }
    process.env.APP_VARIANT ||= 'preview';
    buildDictionaryIfStale();
    const manifest = JSON.parse(readFileSync(join(__dirname, '../assets/dictionary/manifest.json'), 'utf8'));

    // Hermes's compiler does not ship for Linux on Arm. A native build makes its own bytecode anyway.
    const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    for (const platform of platforms.data) {
        const folder = resolve(values.out, platform);
        runExpo(['export', '--platform', platform, '--output-dir', folder, ...bytecode]);
        const faults = findExportFaults(folder, manifest);
        if (faults.length > 0) {
            throw new Error(`The ${platform} export is wrong:\n${faults.join('\n')}`);
        }
    }
}

runCommand(main);
