// Writes a user database of the current format, with rows in every table, as a fixture for later releases.
// Run it once for each format: `npx tsx scripts/make-user-fixture.ts`. A released fixture never changes.

import { existsSync } from 'node:fs';
import path from 'node:path';

import { migrate } from '@/storage/migrate';
import { MIGRATIONS } from '@/storage/migrations';

import { openNodeDatabase } from './support/node-database';
import { runCommand } from './support/run-command';

const OPTIONS = JSON.stringify(
    ['ನೀರು', 'ಮನೆ', 'ಮರ', 'ಹಾಲು'].map((normalized) => ({ lang: 'kn', normalized })),
);
const DAY = Date.UTC(2027, 0, 1);

const ROWS = `
    INSERT INTO RecentSearch VALUES (1, 'water', 'en', 'water', ${DAY}), (2, 'ಮನೆ', 'kn', 'ಮನೆ', ${DAY + 1});
    INSERT INTO StudyItem VALUES
        (1, 'en', 'water', 'water', 'known', 3, ${DAY}, ${DAY + 5}),
        (2, 'kn', 'ಮನೆ', 'ಮನೆ', 'learning', 1, ${DAY + 1}, ${DAY + 6}),
        (3, 'en', 'monday', 'Monday', 'new', 0, ${DAY + 2}, NULL);
    INSERT INTO QuizSession VALUES (1, 'en_kn', 'all', 10, 1, 'abandoned', ${DAY}, ${DAY + 9});
    INSERT INTO QuizAnswer VALUES
        (1, 0, 'en', 'water', 'water', '${OPTIONS}', 0, 1), (1, 1, 'en', 'tree', 'tree', '${OPTIONS}', 3, 0);
    INSERT INTO Note VALUES
        ('5f0c3e0e-6f0b-4c55-9d55-0d6c1f1a0001', ${DAY}, ${DAY + 1}, 'ಸೋಮವಾರ',
            'ಸೋಮವಾರ\nಆನ್ಲೈನ್ ಪಾಠ 100% 🙂', 'ಆನ್\u200Cಲೈನ್ ಪಾಠ\n100% 🙂'),
        ('5f0c3e0e-6f0b-4c55-9d55-0d6c1f1a0002', ${DAY}, ${DAY + 2}, '', '\nno title', 'No title');
    INSERT INTO Entitlement VALUES (1, 1, 'order-1', ${DAY}, 1);`;

runCommand(async () => {
    const file = path.join(__dirname, `../src/storage/fixtures/format-${MIGRATIONS.length}.sqlite`);
    if (existsSync(file)) {
        throw new Error(`${file} exists, and a released fixture never changes.`);
    }
    const db = openNodeDatabase(file);
    await migrate(db);
    await db.execAsync(ROWS);
    await db.closeAsync();
});
