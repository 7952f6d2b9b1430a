// Visits every screen, with records in it, in either interface language.

import type { Page } from '@playwright/test';

import * as common from '@/locales/common';
import * as diary from '@/locales/diary';
import * as quiz from '@/locales/quiz';
import type { Lang } from '@/models/entry';

import { exposeSql } from '../../scripts/support/browser-sql';
import { button, choice } from './controls';
import type { App } from './fixtures';
import { suggestions } from './search';

const RECORDS = `
    INSERT INTO StudyItem (lang, normalized, headword, status, addedAt) VALUES
        ('en', 'water', 'water', 'new', 1), ('en', 'responsibility', 'responsibility', 'learning', 2),
        ('kn', 'ರಾಷ್ಟ್ರ', 'ರಾಷ್ಟ್ರ', 'known', 3), ('kn', 'ಲಕ್ಷ್ಮಿ', 'ಲಕ್ಷ್ಮಿ', 'new', 4);
    INSERT INTO Note VALUES ('a', 1, 1, 'ಲಕ್ಷ್ಮಿ ಪೂಜೆ', '',
        'ಇಂದು ನಮ್ಮ ಮನೆಯಲ್ಲಿ ಹಬ್ಬ. ರಾಷ್ಟ್ರಕವಿ ಕುವೆಂಪು ಅವರ ಪುಸ್ತಕ ಓದಿದೆ. ಸಂಜೆ ಜೋರಾಗಿ ಮಳೆ ಬಂತು. ಮನೆ')`;

/** Calls `look` on each screen, once it has loaded. */
export async function tour(
    app: App,
    page: Page,
    lang: Lang,
    look: (name: string) => Promise<void>,
): Promise<void> {
    const runSql = await exposeSql(page);

    async function visit(name: string, path: string, shown: string): Promise<void> {
        await app.open(path);
        await page.locator(shown).filter({ visible: true }).first().waitFor();
        await look(name);
    }

    await visit('search', '/', '[data-testid=ad-banner]');
    await runSql(RECORDS);
    for (const query of ['ರಾಷ್ಟ್', 'neeru']) {
        await page.getByRole('textbox').clear();
        await suggestions(page).first().waitFor({ state: 'detached' });
        await page.getByRole('textbox').fill(query);
        await suggestions(page).first().waitFor();
        await look(`search-${query}`);
    }
    await visit('entry-en', '/entry?lang=en&word=hot', '[aria-label*=hot]');
    await visit('entry-kn', '/entry?lang=kn&word=ಲಕ್ಷ್ಮಿ', '[aria-label*=ಲಕ್ಷ್ಮಿ]');
    await visit('study', '/study', '[data-testid=plan-row]');
    await visit('quiz-setup', '/quiz/setup', '[role=radio]');
    await button(page, quiz[lang].start).click();
    for (let question = 0; question < 10; question++) {
        await page.getByTestId('quiz-option').first().click();
        await page.getByLabel(quiz[lang].right, { exact: true }).waitFor();
        if (question === 0) {
            await look('quiz');
        }
        await button(page, quiz[lang].next).click();
    }
    await page.getByTestId('missed-word').first().waitFor();
    await look('quiz-result');
    await visit('diary', '/diary', '[data-testid=note-title]');
    await visit('note', '/note?id=a', 'textarea');
    await choice(page, diary[lang].keyboard.layout).click();
    await page.getByTestId('candidate-bar').getByRole('button').first().waitFor();
    await look('note-layout');
    await button(page, diary[lang].delete).click();
    await button(page, common[lang].cancel).click({ trial: true });
    await look('note-delete');
    await visit('settings', '/settings', '[role=radio]');
    await visit('upgrade', '/upgrade', 'text=₹');
}
