import 'tsx/cjs';
import { palette } from '@pet-social/kit/src/tokens';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';
import { APP_SCHEME } from './src/lib/app-scheme';

const APP_ID = 'app.petsocial.profile';

/** expo-notifications asks for remote push, which the app doesn't use and a free Apple ID cannot sign. */
const withoutPushEntitlement: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

const config: ExpoConfig = {
  name: 'Pet Social Profile',
  slug: 'pet-social-profile',
  version: '1.1.0',
  scheme: APP_SCHEME,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: palette.page,
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { NSLocalNetworkUsageDescription: 'Reach a server that runs on your own network.' },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/android-foreground.png',
      monochromeImage: './assets/android-monochrome.png',
      backgroundColor: palette.page,
    },
    // The cache holds private health entries, which should not be copied to a cloud backup.
    allowBackup: false,
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'VIBRATE'].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: palette.page },
  experiments: { baseUrl: '/app', typedRoutes: true, reactCompiler: true },
  plugins: [
    // A build for iOS 27 crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-background-task',
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: palette.page }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos and videos for your pets’ profiles.',
        cameraPermission: 'Take photos and videos for your pets’ profiles.',
        microphonePermission: 'Record sound with videos of your pets.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Show lost pets near you, and place a pin where you are.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    '@rnmapbox/maps',
  ],
};

export default withoutPushEntitlement(config);
