import { execSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';

// Tree shaking is still experimental, so only the web build, which the tests run, uses it.
execSync(['expo export --platform web', ...process.argv.slice(2)].join(' '), {
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_TREE_SHAKING: '1',
    EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  },
});

// A service worker keeps a copy of the app, so that a browser can start it with no connection.
await generateSW({
  globDirectory: 'dist',
  globPatterns: ['index.html', '**/*.{js,css,ttf}'],
  swDest: 'dist/service-worker.js',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  maximumFileSizeToCacheInBytes: 10_000_000,
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  skipWaiting: true,
  clientsClaim: true,
  // The page itself comes from the server whenever it can, so that a new release shows at once.
  directoryIndex: null,
  runtimeCaching: [
    {
      urlPattern: ({ request }) => request.mode === 'navigate',
      handler: 'NetworkOnly',
      options: { precacheFallback: { fallbackURL: 'index.html' } },
    },
  ],
});

// The server sends these copies to browsers that accept them.
for (const file of await readdir('dist', { recursive: true })) {
  if (!/\.(js|css|ttf)$/.test(file)) continue;
  const bytes = await readFile(`dist/${file}`);
  await writeFile(`dist/${file}.gz`, gzipSync(bytes, { level: 9 }));
  await writeFile(`dist/${file}.br`, brotliCompressSync(bytes));
}
