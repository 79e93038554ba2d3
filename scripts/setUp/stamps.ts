import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { exclusively, ROOT } from './tools.mjs';

/** Does the work unless the stamp shows that it was last finished with these very inputs. */
export async function whenChanged(stamp: string, inputs: string[], work: () => void): Promise<void> {
    const hash = createHash('sha256');
    for (const file of globSync(inputs, { cwd: ROOT }).sort()) hash.update(file).update(readFileSync(join(ROOT, file)));
    const fingerprint = hash.digest('hex');
    const stampFile = join(ROOT, stamp);
    const isCurrent = (): boolean => existsSync(stampFile) && readFileSync(stampFile, 'utf8') === fingerprint;

    if (isCurrent()) return;
    await exclusively(() => {
        if (isCurrent()) return;
        rmSync(stampFile, { force: true });
        work();
        writeFileSync(stampFile, fingerprint);
    });
}
