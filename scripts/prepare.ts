import { bundleApp } from './setUp/appBundles.ts';
import { bundleCommand } from './setUp/commandBundle.ts';
import { installPackages } from './setUp/packages.ts';

await installPackages('all');
await bundleCommand();
await bundleApp('web');
