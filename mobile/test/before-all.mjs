// Builds and starts the server, and compiles the app's styles for phones as Metro would.
import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { tsImport } from 'tsx/esm/api';

const require = createRequire(import.meta.url);
const STYLES = new URL('../../.cache/jest-styles.json', import.meta.url);

async function compileStyles() {
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
  const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'src/app.css'],
    { cwd: new URL('..', import.meta.url), env: { ...process.env, NATIVEWIND_OS: 'ios' } },
  );
  const styles = cssToReactNativeRuntime(stdout, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  await mkdir(new URL('.', STYLES), { recursive: true });
  await writeFile(STYLES, JSON.stringify(styles));
}

async function startServer() {
  const { default: buildServer } = await tsImport('../../scripts/build-server.ts', import.meta.url);
  await buildServer();
  const { spawnServer } = await tsImport('../../server/src/testing/process.ts', import.meta.url);
  globalThis.server = await spawnServer({ IN_MEMORY: '1', RATE_LIMITS: 'off' }, { keepsLog: true });
  process.env.EXPO_PUBLIC_SERVER_URL = globalThis.server.url;
}

export default () => Promise.all([compileStyles(), startServer()]);
