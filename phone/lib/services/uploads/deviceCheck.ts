import { LIMITS, UPLOAD_HEADERS, uploadCheckResultSchema, type UploadCheck, type UploadCheckResult } from '@nfa/common';
import { send } from '../api/client';
import { Failure } from '../api/failure';

export type Question = UploadCheck['files'][number];
export type Finding = UploadCheckResult['files'][number] & Pick<UploadCheckResult, 'freeBytes'>;

interface Asked {
    question: Question;
    resolve(finding: Finding): void;
    reject(error: unknown): void;
}

/** The device is still verifying, and wants the call repeated. */
export const STILL_WORKING = 202;

/** More than one, so that a call for which the device has to hash a film keeps no photo waiting. */
const CALLS_AT_ONCE = 2;

/** Asks the device what one folder holds. Questions that gather while calls are under way share the next. */
export class DeviceCheck {
    readonly #deviceId: string;
    readonly #targetFolder: string;
    readonly #signal: AbortSignal;
    readonly #waiting: Asked[] = [];
    #calls = 0;

    constructor(deviceId: string, targetFolder: string, signal: AbortSignal) {
        this.#deviceId = deviceId;
        this.#targetFolder = targetFolder;
        this.#signal = signal;
    }

    ask(questions: Question[]): Promise<Finding[]> {
        const findings = questions.map(
            (question) => new Promise<Finding>((resolve, reject) => this.#waiting.push({ question, resolve, reject })),
        );
        this.#callIfFree();
        return Promise.all(findings);
    }

    #callIfFree(): void {
        while (this.#calls < CALLS_AT_ONCE && this.#waiting.length > 0) {
            void this.#answer(this.#waiting.splice(0, LIMITS.uploadCheckFiles));
        }
    }

    async #answer(batch: Asked[]): Promise<void> {
        this.#calls++;
        try {
            const { files, freeBytes } = await this.#call(batch.map(({ question }) => question));
            files.forEach((file, index) => batch[index]?.resolve({ ...file, freeBytes }));
        } catch (error) {
            for (const asked of batch) asked.reject(error);
        }
        this.#calls--;
        this.#callIfFree();
    }

    async #call(files: Question[]): Promise<UploadCheckResult> {
        const response = await send({
            deviceId: this.#deviceId,
            route: '/upload/check',
            method: 'POST',
            headers: UPLOAD_HEADERS.preferAsync,
            data: { targetFolder: this.#targetFolder, files },
            signal: this.#signal,
        });
        if (response.status === STILL_WORKING) return this.#call(files);
        const result = uploadCheckResultSchema.safeParse(response.data).data;
        if (result?.files.length !== files.length) throw Failure.strangeAnswer();
        return result;
    }
}
