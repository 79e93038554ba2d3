import { existsSync } from 'node:fs';
import { delimiter, resolve } from 'node:path';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 820, height: 1180 };

/** The system's browser, so that the tests download none. */
export function chromiumOptions(): { executablePath: string } {
    const { NFA_CHROMIUM, PATH = '' } = process.env;
    const names = NFA_CHROMIUM ? [NFA_CHROMIUM] : ['chromium', 'chromium-browser', 'google-chrome'];
    const executablePath = names
        .flatMap((name) => PATH.split(delimiter).map((folder) => resolve(folder, name)))
        .find(existsSync);
    if (!executablePath) throw new Error('Install Chromium, or set NFA_CHROMIUM to the path of Chromium or Chrome');
    return { executablePath };
}
