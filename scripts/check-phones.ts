// Builds what can be built of the phone apps without Xcode or the Android SDK, and checks it.
import configPlugins, { type InfoPlist } from 'expo/config-plugins.js';
import assert from 'node:assert/strict';
import { cp, mkdir, readFile, rm, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import plist from 'simple-plist';
import { ROOT, run } from './lib/run.js';

const { AndroidConfig } = configPlugins;

const SCRATCH = '.cache/phones';
const HERMES_MAGIC = 'c61fbc03c103191f';
const IOS_APP = 'ios/PetSocialProfile';

const inScratch = (path: string): string => join(ROOT, SCRATCH, path);
const readPlist = (path: string): InfoPlist => plist.readFileSync(inScratch(path));

/** Hermes refuses syntax that browsers take, and the bundler refuses an import that only the web has. */
async function checkBytecode(): Promise<void> {
  const output = inScratch('bundles');
  await run(['expo', 'export', '--platform', 'ios', '--platform', 'android', '--output-dir', output], {
    cwd: 'mobile',
  });
  const { fileMetadata } = JSON.parse(await readFile(join(output, 'metadata.json'), 'utf8'));
  for (const platform of ['ios', 'android']) {
    const bundle = await readFile(join(output, fileMetadata[platform].bundle));
    assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC, `The ${platform} bundle is not Hermes bytecode.`);
  }
}

/** In a copy, because prebuild rewrites package.json and replaces any `ios` and `android` folders. */
async function generateProjects(): Promise<void> {
  for (const name of ['app.config.ts', 'package.json']) await cp(join(ROOT, 'mobile', name), inScratch(name));
  for (const name of ['assets', 'src']) await symlink(join(ROOT, 'mobile', name), inScratch(name));
  await run(['expo', 'prebuild', '--no-install'], { cwd: SCRATCH, env: { EXPO_NO_GIT_STATUS: '1' } });
}

function checkIos(): void {
  const info = readPlist(`${IOS_APP}/Info.plist`);
  assert.match(
    JSON.stringify(info.UIApplicationSceneManifest ?? {}),
    /UISceneDelegateClassName/,
    'A build for iOS 27 crashes at launch without a scene manifest.',
  );
  assert.ok(info.CFBundleURLTypes?.[0]?.CFBundleURLSchemes.includes('petsocial'));
  assert.deepEqual(
    Object.keys(info)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    [
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ],
  );
  assert.deepEqual(info.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });

  assert.ok(info.UIBackgroundModes?.includes('processing'), 'The background check needs this mode.');

  const entitlements = readPlist(`${IOS_APP}/PetSocialProfile.entitlements`);
  assert.deepEqual(entitlements, {}, 'A free Apple ID cannot sign a build that has the push entitlement.');
}

async function checkAndroid(): Promise<void> {
  const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  const file = await readAndroidManifestAsync(inScratch('android/app/src/main/AndroidManifest.xml'));
  const asked = (file.manifest['uses-permission'] ?? []).filter(({ $ }) => $['tools:node'] !== 'remove');
  assert.deepEqual(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.doesNotMatch(
    JSON.stringify(file),
    /RECEIVE_BOOT_COMPLETED/,
    'Blocked, it ends background checks at a restart.',
  );
  const application = getMainApplicationOrThrow(file).$;
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:enableOnBackInvokedCallback'], 'false', 'Sheets rely on the classic Back event.');
  assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(file), ['petsocial']);
}

await rm(inScratch('.'), { recursive: true, force: true });
await mkdir(inScratch('.'), { recursive: true });
await generateProjects();
checkIos();
await checkAndroid();
await checkBytecode();
