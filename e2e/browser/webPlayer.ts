import { expect } from '@playwright/test';
import type { WebApp } from './webApp.ts';

export const QUALITIES = ['Original', 'Medium', 'Low'] as const;
export type Quality = (typeof QUALITIES)[number];

/** Works the song or video player through its controls, and reads the outcome off the browser's own element. */
export class WebPlayer {
    readonly #app: WebApp;
    readonly #tag: 'audio' | 'video';

    constructor(app: WebApp, tag: 'audio' | 'video') {
        this.#app = app;
        this.#tag = tag;
    }

    get element() {
        return this.#app.page.locator(this.#tag);
    }

    state() {
        return this.element.evaluate((media: HTMLMediaElement) => ({
            source: media.currentSrc,
            position: media.currentTime,
            duration: media.duration,
            isPaused: media.paused,
            hasData: !media.seeking && media.readyState >= media.HAVE_CURRENT_DATA,
        }));
    }

    /** Waits until more has been played, from a source that matches. */
    async untilPlaying(source = /./) {
        await expect.poll(async () => (await this.state()).source).toMatch(source);
        let least = Infinity;
        const hasAdvanced = async () => {
            const { hasData, position, duration } = await this.state();
            least = hasData ? Math.min(least, position) : Infinity;
            return position > least + 0.2 || (hasData && position >= duration);
        };
        await expect.poll(hasAdvanced, { intervals: [100], timeout: 60_000 }).toBe(true);
        return this.state();
    }

    async open(fileName: string, source?: RegExp) {
        await this.#app.text(fileName).click();
        return this.untilPlaying(source);
    }

    async press(name: string | RegExp) {
        await this.#showControls();
        await this.#app.button(name).click();
    }

    async tapSeekBar(fraction: number) {
        await this.#showControls();
        const slider = this.#app.page.getByRole('slider', { name: 'Position' });
        const { width, height } = (await slider.boundingBox())!;
        // The slider measures itself over its first frames, and until then takes any tap for its far end.
        await expect(this.#app.page.getByTestId('seek-slider')).toHaveCSS('width', `${width}px`);
        await slider.evaluate(async () => {
            for (const wait of [requestAnimationFrame, requestAnimationFrame, setTimeout])
                await new Promise((resolve) => wait(resolve));
        });
        const thumb = 20;
        await slider.click({ position: { x: thumb / 2 + (width - thumb) * fraction, y: height / 2 } });
    }

    /** Gives how far from the wanted point the player landed, in seconds. */
    async seekTo(fraction: number) {
        const { duration } = await this.state();
        await this.element.evaluate((media: HTMLMediaElement) => {
            delete media.dataset.landedAt;
            media.onseeked = () => (media.dataset.landedAt = String(media.currentTime));
        });
        await this.tapSeekBar(fraction);
        await expect(this.element).toHaveAttribute('data-landed-at');
        return Math.abs(Number(await this.element.getAttribute('data-landed-at')) - duration * fraction);
    }

    async chooseQuality(quality: Quality) {
        await this.press(/^Quality: /);
        await this.#app.page.getByRole('radio', { name: quality }).click();
    }

    async #showControls() {
        for (const x of [100, 110]) await this.#app.page.mouse.move(x, 200);
    }
}

export async function setQualityInSettings(app: WebApp, quality: Quality) {
    await app.goToTab('Settings');
    await app.button(/^Streaming quality/).click();
    await app.page.getByRole('menu').getByText(quality).click();
    await app.goToTab('Files');
}
