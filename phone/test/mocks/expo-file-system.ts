import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';

// expo-file-system over real files, in a folder that is made at its first use.
const ROOMY = 64e9;
const root = path.join(tmpdir(), `nfa-phone-${randomUUID()}`);
let freeBytes = ROOMY;

export function setFreeBytes(bytes) {
    freeBytes = bytes;
}

export function resetMock() {
    fs.rmSync(root, { recursive: true, force: true, maxRetries: 3 });
    freeBytes = ROOMY;
}

function area(name) {
    const folder = new Directory(pathToFileURL(root).href, name);
    folder.create({ intermediates: true, idempotent: true });
    return folder;
}

function plainPathOf(first, ...names) {
    // As java.net.URI does.
    if (Platform.OS === 'android' && typeof first === 'string' && /[[\]^| ]/.test(first))
        throw new Error('Illegal character in path');
    return path.join(fileURLToPath(first.uri ?? first), ...names);
}

class Item {
    constructor(...parts) {
        this.plainPath = plainPathOf(...parts);
    }
    get uri() {
        return pathToFileURL(this.plainPath).href;
    }
    get name() {
        return path.basename(this.plainPath);
    }
    get parentDirectory() {
        return new Directory(this, '..');
    }
    get stats() {
        return fs.statSync(this.plainPath, { throwIfNoEntry: false });
    }
    delete() {
        fs.rmSync(this.plainPath, { recursive: true });
    }
}

export class Directory extends Item {
    get uri() {
        return `${pathToFileURL(this.plainPath).href}/`;
    }
    get exists() {
        return this.stats?.isDirectory() ?? false;
    }
    create({ intermediates = false, idempotent = false } = {}) {
        if (this.exists && !idempotent) throw new Error('Unable to create file or directory: it already exists');
        if (!this.exists) fs.mkdirSync(this.plainPath, { recursive: intermediates });
    }
    list() {
        return fs
            .readdirSync(this.plainPath, { withFileTypes: true })
            .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
    }
}

function targetOf(source, destination, overwrite) {
    const target = destination instanceof Directory ? new File(destination, source.name) : destination;
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    return target.plainPath;
}

export class File extends Item {
    /** As on Android: no status or headers come back, and the bytes go straight to the destination. */
    static async downloadFileAsync(url, destination, { headers, idempotent, onProgress, signal } = {}) {
        const request = http.get(url, { headers, agent: false });
        const abort = () => request.destroy(Object.assign(new Error('Aborted'), { name: 'AbortError' }));
        signal?.addEventListener('abort', abort);
        if (signal?.aborted) abort();
        const response = await new Promise((resolve, reject) => request.on('response', resolve).on('error', reject));
        if (response.statusCode >= 300) {
            response.resume();
            throw new Error(`Unable to download a file: response has status: ${response.statusCode}`);
        }
        const target = fs.createWriteStream(targetOf(destination, destination, idempotent));
        const totalBytes = Number(response.headers['content-length'] ?? -1);
        let bytesWritten = 0;
        response.on('data', (chunk) => onProgress?.({ bytesWritten: (bytesWritten += chunk.length), totalBytes }));
        await pipeline(response, target);
        return destination;
    }
    get exists() {
        return this.stats?.isFile() ?? false;
    }
    get size() {
        return this.stats?.size ?? 0;
    }
    get extension() {
        return path.extname(this.plainPath);
    }
    get lastModified() {
        return this.stats ? Math.floor(this.stats.mtimeMs) : null;
    }
    create({ intermediates = false, overwrite = false } = {}) {
        if (intermediates) fs.mkdirSync(path.dirname(this.plainPath), { recursive: true });
        fs.writeFileSync(this.plainPath, '', { flag: overwrite ? 'w' : 'wx' });
    }
    bytes() {
        return fs.promises.readFile(this.plainPath);
    }
    write(content, { append = false } = {}) {
        return fs.promises.writeFile(this.plainPath, content, { flag: append ? 'a' : 'w' });
    }
    async digest(algorithm) {
        if (Platform.OS === 'ios') throw new Error('This would hold the whole file in memory');
        const hash = createHash(algorithm.replace('-', ''));
        for await (const chunk of fs.createReadStream(this.plainPath)) hash.update(chunk);
        return hash.digest('hex');
    }
    async copy(destination, { overwrite = false } = {}) {
        await fs.promises.copyFile(this.plainPath, targetOf(this, destination, overwrite));
    }
    async move(destination, { overwrite = false } = {}) {
        const target = targetOf(this, destination, overwrite);
        await fs.promises.rename(this.plainPath, target);
        this.plainPath = target;
    }
}

export const Paths = {
    get document() {
        return area('document');
    },
    get cache() {
        return area('cache');
    },
    get availableDiskSpace() {
        return freeBytes;
    },
    info(...parts) {
        const { stats } = new Item(...parts);
        return { exists: stats !== undefined, isDirectory: stats?.isDirectory() ?? null };
    },
};
