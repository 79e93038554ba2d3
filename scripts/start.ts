import { bundleApp } from './setUp/appBundles.ts';
import { bundleCommand } from './setUp/commandBundle.ts';
import { installPackages } from './setUp/packages.ts';
import { provideProgram } from './setUp/programs.ts';

const args = process.argv.slice(2);
const command = args[0]?.startsWith('-') === false ? args[0] : 'serve';
const onlyPrints = args.some((arg) => ['--help', '-h', '--version', '-V'].includes(arg));
const servesWebApp = !onlyPrints && (command === 'serve' || command === 'gateway');
const sharesFiles = !onlyPrints && (command === 'serve' || command === 'agent');

await installPackages(servesWebApp ? 'all' : 'server');
await bundleCommand();
if (servesWebApp) await bundleApp('web');
if (sharesFiles) {
    await provideProgram('ffmpeg').catch((error: Error) =>
        console.warn(`[set-up] ${error.message} Until then, videos get no thumbnails and nothing is converted.`),
    );
}

// npm runs scripts in the checkout, but a relative path means the folder where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.');
await import(import.meta.resolve('../cli/dist/bin.js'));
