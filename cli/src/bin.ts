#!/usr/bin/env node
// npm only warns about `engines`, and an older Node would fail somewhere inside a library.
if (parseInt(process.versions.node) < 24) {
    console.error(`nas-file-access needs Node.js 24 or later, and this is ${process.version}.`);
    process.exit(1);
}
await import('./main.ts');
