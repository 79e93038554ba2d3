import { ApiError } from '../errors.ts';

/** Why a document has no preview. */
export const DOCUMENT_PROBLEMS = {
    password_protected: 'This document is password-protected',
    damaged: 'This document is damaged',
    oversized: 'This document is too large to preview',
    unknown_format: 'This kind of file has no preview',
} as const;

export type DocumentProblem = keyof typeof DOCUMENT_PROBLEMS;

export function documentRefusal(reason: DocumentProblem): ApiError {
    return new ApiError(reason === 'oversized' ? 'too_large' : 'unsupported_type', DOCUMENT_PROBLEMS[reason], {
        reason,
    });
}
