import { fileURLToPath } from 'node:url';

// This file sits as deep as the bundles in dist, so the same paths hold from either.
const inServer = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = inServer('migrations');
export const EMBEDDED_THREAD_FILE = inServer('dist/embedded-thread.js');
export const HEIC_THREAD_FILE = inServer('dist/heic-thread.js');
export const WEB_BUILD_DIR = inServer('../mobile/dist');
