import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const CONTROL_ROLES = [
    'button',
    'link',
    'tab',
    'checkbox',
    'radio',
    'switch',
    'menuitem',
    'slider',
    'textbox',
    'searchbox',
] as const;

function smallControls(page: Page): Promise<string[]> {
    const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((all, next) => all.or(next));
    return controls.evaluateAll((elements) =>
        elements.flatMap((element) => {
            const { width, height } = element.getBoundingClientRect();
            const name = element.getAttribute('aria-label') ?? element.textContent;
            return Math.round(Math.min(width, height)) < 44 ? `${name}: ${width} × ${height}` : [];
        }),
    );
}

/** No serious or critical axe violation, no control under 44 dp, and nothing that makes the page scroll sideways. */
export async function expectAccessible(page: Page) {
    // Text that is still fading in would count as poor contrast.
    await page.waitForFunction(() =>
        document
            .getAnimations()
            .every(({ playState, effect }) => playState !== 'running' || effect?.getTiming().iterations === Infinity),
    );
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
    const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
    expect(serious, 'axe violations').toEqual([]);
    expect(await smallControls(page), 'controls under 44 dp').toEqual([]);
    expect(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth), 'overflow').toBe(0);
}
