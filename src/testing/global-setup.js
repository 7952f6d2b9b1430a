// Builds the starter dictionary once for a test run, in a temporary folder that also holds each test's files.

const { execFileSync } = require('node:child_process');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

module.exports = function buildStarterDictionary({ rootDir }) {
    const folder = mkdtempSync(join(tmpdir(), 'dictionary-tests-'));
    process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
    process.env.TEST_RUN_FOLDER = folder;

    execFileSync(
        process.execPath,
        ['--import', 'tsx', 'scripts/dictionary/main.ts', '--starter', '--out', join(folder, 'starter')],
        { cwd: rootDir, env: { ...process.env, APP_VARIANT: 'development' }, stdio: 'pipe' },
    );
};
