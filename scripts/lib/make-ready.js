// This runs before anything is installed, so it is plain JavaScript and imports only Node's own modules.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.js';

const STAMPS = join(ROOT, '.cache', 'builds');
const NOT_BUILT_FROM = /^(node_modules|dist|ios|android|\.expo|expo-env\.d\.ts)$|\.(test|jest)\.tsx?$|\.tsbuildinfo$/;
/** Standard output is left to the command that was asked for. */
const TO_STDERR = { stdio: ['ignore', 2, 2] };

const readJson = (path) => JSON.parse(readFileSync(join(ROOT, path), 'utf8'));
const exists = (path) => existsSync(join(ROOT, path));

function isInstalled() {
  const isAtVersion = (folder, version) => exists(folder) && readJson(`${folder}/package.json`).version === version;
  return (
    // npm writes this file last.
    exists('node_modules/.package-lock.json') &&
    Object.entries(readJson('package-lock.json').packages).every(
      ([folder, { version, optional, link }]) =>
        optional || !folder.includes('node_modules/') || (link ? exists(folder) : isAtVersion(folder, version)),
    )
  );
}

async function install() {
  if (isInstalled()) return;
  console.error('Installing libraries…');
  await run(['npm', 'ci', '--ignore-scripts', '--include=dev'], TO_STDERR);
}

function filesAt(path) {
  if (!exists(path)) return [];
  if (statSync(join(ROOT, path)).isFile()) return [path];
  const names = readdirSync(join(ROOT, path)).filter((name) => !NOT_BUILT_FROM.test(name));
  return names.sort().flatMap((name) => filesAt(join(path, name)));
}

function fingerprint(paths) {
  const hash = createHash('sha1');
  for (const file of paths.flatMap(filesAt)) hash.update(`${file}\0`).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}

/** The stamp covers the output too, so a build that was deleted or cut short is made again. */
async function buildIfStale({ name, sources, output, command }) {
  const stamp = join(STAMPS, name);
  const sourcesNow = fingerprint(['package.json', 'package-lock.json', ...sources]);
  const stampText = () => `${sourcesNow} ${fingerprint([output])}`;
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === stampText()) return;
  console.error(`Building the ${name}…`);
  rmSync(join(ROOT, output), { recursive: true, force: true });
  await run(command, TO_STDERR);
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, stampText());
}

export async function makeServerReady() {
  await install();
  await buildIfStale({
    name: 'server',
    sources: ['server/src', 'packages/domain', 'scripts/build-server.ts'],
    output: 'server/dist',
    command: ['tsx', '--eval', "import build from './scripts/build-server.ts'; build()"],
  });
}

export async function makeEverythingReady() {
  await makeServerReady();
  await buildIfStale({
    name: 'web app',
    sources: ['mobile', 'packages'],
    output: 'mobile/dist',
    command: ['npm', 'run', 'build:web', '--workspace', 'mobile'],
  });
}
