// Installs and builds what is missing or stale, then runs the TypeScript file that is named, if any.
import { makeEverythingReady } from './lib/make-ready.js';
import { run } from './lib/run.js';

await makeEverythingReady();
const script = process.argv.slice(2);
// A script that fails has already said why.
if (script.length > 0) await run([process.execPath, '--import', 'tsx', ...script]).catch(() => process.exit(1));
