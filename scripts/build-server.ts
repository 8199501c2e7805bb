import { build } from 'esbuild';
import { fileURLToPath } from 'node:url';
import manifest from '../package.json' with { type: 'json' };

/** Bundles the server with the workspace packages. Its libraries stay in node_modules. */
export default async function buildServer(): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('../server', import.meta.url)),
    entryPoints: {
      main: 'src/main.ts',
      'embedded-thread': 'src/lib/database/embedded-thread.ts',
      'heic-thread': 'src/media/heic-thread.ts',
    },
    outdir: 'dist',
    bundle: true,
    // What is imported on first use stays out of memory until then.
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
}
