import { z } from 'zod';

const ERROR_STATUS = {
    invalid: 400,
    checksum_mismatch: 400,
    unauthorized: 401,
    wrong_admin_password: 403,
    forbidden: 403,
    device_unreachable: 404,
    share_unavailable: 404,
    not_found: 404,
    account_exists: 409,
    name_taken: 409,
    precondition_failed: 412,
    too_large: 413,
    unsupported_type: 415,
    range_not_satisfiable: 416,
    unsupported_model: 422,
    firmware_too_old: 422,
    rate_limited: 429,
    internal: 500,
    device_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    /** With `unsupported_model`: the app that serves this device instead. */
    otherApp: z.string().optional(),
    /** Tells apart causes that share a code, such as `damaged` and `password_protected`. */
    reason: z.string().optional(),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;
export type ErrorDetails = Omit<ErrorBody, 'code' | 'message'>;

/** A refusal whose message is fit to show to the user. */
export class ApiError extends Error {
    override readonly name = 'ApiError';
    readonly code: ErrorCode;
    readonly details: ErrorDetails;

    constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
        super(message);
        this.code = code;
        this.details = details;
    }

    get status(): number {
        return ERROR_STATUS[this.code];
    }

    toJSON(): ErrorBody {
        return { code: this.code, message: this.message, ...this.details };
    }
}

/** Parses outside input, or throws `invalid` with the first problem of each field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
    const result = schema.safeParse(input, {
        error: ({ path }) =>
            path?.length ? `"${path.join('.')}" is missing or not valid` : 'The request is not valid',
    });
    if (result.success) return result.data;

    const { issues } = result.error;
    const fields: Record<string, string> = {};
    for (const { path, message } of issues) {
        if (path.length > 0) fields[path.join('.')] ??= message;
    }
    throw new ApiError('invalid', issues[0]?.message ?? 'The request is not valid', { fields });
}
