// Every screen under axe, with targets that a thumb can hit.

import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { tour } from './support/tour';

for (const colorScheme of ['light', 'dark'] as const) {
    test(`no screen has a serious fault or a small target, in the ${colorScheme} theme`, async ({
        app,
        page,
    }) => {
        test.slow();
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize({ width: 360, height: 740 });
        const faults: string[] = [];

        await tour(app, page, 'en', async (screen) => {
            const { violations } = await new AxeBuilder({ page }).analyze();
            for (const { id, impact, nodes } of violations) {
                if (impact === 'serious' || impact === 'critical') {
                    faults.push(`${screen}: ${id}: ${nodes[0].html}`);
                }
            }
            const small = await page
                .locator('button, input, textarea, [role=button], [role=radio], [role=tab]')
                .filter({ visible: true })
                .evaluateAll((controls: HTMLElement[]) =>
                    controls
                        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
                        .map(({ outerHTML }) => outerHTML.slice(0, 200)),
                );
            faults.push(...small.map((control) => `${screen}: under 44 points: ${control}`));
        });

        expect(faults).toEqual([]);
    });
}
