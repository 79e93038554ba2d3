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

async function seriousViolations(page: Page, colorScheme: 'light' | 'dark'): Promise<string[]> {
    await page.emulateMedia({ colorScheme });
    // The app hears of the new theme with the next frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    // Text that is still fading in would count as poor contrast.
    await page.waitForFunction(() =>
        document
            .getAnimations()
            .every(({ playState, effect }) => playState !== 'running' || effect?.getTiming().iterations === Infinity),
    );
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

/**
 * No serious or critical axe violation in either theme, no control under 44 dp, and nothing that makes the page
 * scroll sideways. It leaves the page light.
 */
export async function expectAccessible(page: Page) {
    expect(await seriousViolations(page, 'dark'), 'axe violations in the dark theme').toEqual([]);
    expect(await seriousViolations(page, 'light'), 'axe violations in the light theme').toEqual([]);
    expect(await smallControls(page), 'controls under 44 dp').toEqual([]);
    expect(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth), 'overflow').toBe(0);
}
