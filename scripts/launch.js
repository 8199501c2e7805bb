// Installs and builds what is missing or stale, then becomes the `pet-social-profile` command.
import { makeEverythingReady, makeServerReady } from './lib/make-ready.js';

await (process.argv[2] === 'admin' ? makeServerReady() : makeEverythingReady());
await import('../server/dist/main.js');
