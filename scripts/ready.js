// Installs and builds what is missing or stale, then runs the TypeScript file that is named, if any.
import { makeEverythingReady, makeServerReady } from './lib/make-ready.js';
import { run } from './lib/run.js';

const skipsWebBuild = process.argv[2] === '--no-web-build';
await (skipsWebBuild ? makeServerReady() : makeEverythingReady());
const script = process.argv.slice(skipsWebBuild ? 3 : 2);
// A script that fails has already said why.
if (script.length > 0) await run([process.execPath, '--import', 'tsx', ...script]).catch(() => process.exit(1));
