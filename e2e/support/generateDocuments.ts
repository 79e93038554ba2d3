import { strToU8, zipSync } from 'fflate';

const SCHEMAS = 'http://schemas.openxmlformats.org';

function zip(parts: Record<string, string>): Uint8Array {
    return zipSync(Object.fromEntries(Object.entries(parts).map(([name, text]) => [name, strToU8(text)])));
}

/** The paragraphs are XML text. */
export function docx(paragraphs: string[]): Uint8Array {
    const body = paragraphs.map((text) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`).join('');
    return zip({
        'word/document.xml': `<w:document xmlns:w="${SCHEMAS}/wordprocessingml/2006/main"><w:body>${body}</w:body></w:document>`,
    });
}

/** One sheet named Budget with one row. Each number has the given format, such as `0.0%`. */
export function xlsx(cells: [value: number, format: string][]): Uint8Array {
    const main = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
    const relationships = `${SCHEMAS}/officeDocument/2006/relationships`;
    const each = (xml: (cell: [number, string], index: number) => string) => cells.map(xml).join('');
    return zip({
        '_rels/.rels': `<Relationships xmlns="${SCHEMAS}/package/2006/relationships"><Relationship Id="rId1" Type="${relationships}/officeDocument" Target="xl/workbook.xml"/></Relationships>`,
        'xl/workbook.xml': `<workbook ${main} xmlns:r="${relationships}"><sheets><sheet name="Budget" sheetId="1" r:id="rId1"/></sheets></workbook>`,
        'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${SCHEMAS}/package/2006/relationships"><Relationship Id="rId1" Type="${relationships}/worksheet" Target="worksheets/sheet1.xml"/><Relationship Id="rId2" Type="${relationships}/styles" Target="styles.xml"/></Relationships>`,
        'xl/styles.xml': `<styleSheet ${main}><numFmts>${each(([, format], index) => `<numFmt numFmtId="${164 + index}" formatCode="${format}"/>`)}</numFmts><cellXfs>${each((_, index) => `<xf numFmtId="${164 + index}" applyNumberFormat="1"/>`)}</cellXfs></styleSheet>`,
        'xl/worksheets/sheet1.xml': `<worksheet ${main}><sheetData><row r="1">${each(([value], index) => `<c r="${'ABCDEF'[index]}1" s="${index}"><v>${value}</v></c>`)}</row></sheetData></worksheet>`,
    });
}

export function encryptedOdt(): Uint8Array {
    return zip({
        mimetype: 'application/vnd.oasis.opendocument.text',
        'content.xml': 'ciphertext',
        'META-INF/manifest.xml':
            '<manifest:manifest xmlns:manifest="urn:oasis:names:tc:opendocument:xmlns:manifest:1.0"><manifest:file-entry manifest:full-path="content.xml"><manifest:encryption-data/></manifest:file-entry></manifest:manifest>',
    });
}

/** One page whose lower half is red, with a comment that pads the file. */
export function pdf(paddingBytes = 0): Uint8Array {
    const drawing = '1 0 0 rg 0 0 200 100 re f';
    const objects = [
        '<< /Type /Catalog /Pages 2 0 R >>',
        '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
        '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 200 200] /Contents 4 0 R >>',
        `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
    ];
    let file = `%PDF-1.4\n%${'p'.repeat(paddingBytes)}\n`;
    let offsets = '0000000000 65535 f \n';
    objects.forEach((object, index) => {
        offsets += `${String(file.length).padStart(10, '0')} 00000 n \n`;
        file += `${index + 1} 0 obj\n${object}\nendobj\n`;
    });
    return Buffer.from(
        `${file}xref\n0 5\n${offsets}trailer\n<< /Size 5 /Root 1 0 R >>\nstartxref\n${file.length}\n%%EOF\n`,
    );
}
