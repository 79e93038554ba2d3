import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { LIMITS, MIB, type DocumentProblem } from '@nfa/common';
import { OfficeParser, type OfficeContentNode, type OfficeIssue, type SupportedFileType } from 'officeparser';
import { applyNumberFormats } from './numberFormats.ts';

export interface OfficeJob {
    realPath: string;
    format: SupportedFileType;
}

export type OfficeResult = { body: string } | { problem: DocumentProblem };

function problemOf(error: unknown): DocumentProblem {
    const code: string = (error as { officeIssue?: OfficeIssue }).officeIssue?.code ?? '';
    if (/PASSWORD|DECRYPTION/.test(code)) return 'password_protected';
    return /EXCEEDED|TOO_LARGE/.test(code) ? 'oversized' : 'damaged';
}

/** The library names sheets only in tabs, which need script. */
function withSheetHeading(node: OfficeContentNode): OfficeContentNode[] {
    if (node.type !== 'sheet') return [node];
    const text = node.metadata?.sheetName;
    return [{ type: 'heading', metadata: { level: 2 }, children: [{ type: 'text', text }] }, node];
}

async function convert({ realPath, format }: OfficeJob): Promise<OfficeResult> {
    const bytes = await readFile(realPath);
    // Past a limit the parser may only warn and leave content out, which must not pass for the whole document.
    let isCutShort = false;
    const onWarning = ({ code }: OfficeIssue): void => {
        isCutShort ||= /LIMIT|TRUNCATED/.test(code);
    };
    try {
        const document = await OfficeParser.parseOffice(bytes, {
            fileType: format,
            extractAttachments: true,
            ignoreSlideMasters: true,
            decompressionLimits: { maxUncompressedBytes: 100 * MIB, maxXmlElements: 500_000 },
            onWarning,
        });
        if (format === 'xlsx') await applyNumberFormats(document.content, bytes);
        document.content = document.content.flatMap(withSheetHeading);
        const { value: body } = await document.to('html', {
            includeCharts: false,
            htmlConfig: { standalone: false },
            onWarning,
        });
        return isCutShort || body.length > LIMITS.officeBytes ? { problem: 'oversized' } : { body };
    } catch (error) {
        return { problem: problemOf(error) };
    }
}

parentPort?.postMessage(await convert(workerData as OfficeJob));
