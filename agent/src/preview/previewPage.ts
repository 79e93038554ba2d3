// In the page itself, since the app shows this HTML without the response's headers.
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'; form-action 'none'";

const STYLE = `
body { margin: 16px; background: #fff; color: #000; font: 16px/1.5 system-ui, sans-serif; overflow-wrap: break-word }
.container, .presentation-container { max-width: 760px; margin: auto }
h1, h2, h3 { line-height: 1.2 }
img { max-width: 100% !important; height: auto !important }
table { border-collapse: collapse; margin-bottom: 24px }
td, th { border: 1px solid #c6c6c8; padding: 4px 8px }
th, .excel-row-num { background: #f2f2f7; color: #636366; font-weight: 500; text-align: center }
.slide { border: 1px solid #c6c6c8; border-radius: 12px; margin-bottom: 16px; padding: 0 16px; overflow-x: auto }
.spreadsheet-tabs { display: none }`;

/** Links aim at a new window, which the app's viewers do not allow, so a tap on one loads nothing. */
export function previewPage(body: string): string {
    return `<!doctype html>
<html><head><meta charset="utf-8"><title>Preview</title>
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<base target="_blank"><style>${STYLE}</style></head>
<body>${body}</body></html>`;
}
