import 'tsx/cjs';
import { palette } from '@pet-social/kit/src/tokens';
import type { ExpoConfig } from 'expo/config';
import { APP_SCHEME } from './src/lib/app-scheme';

const APP_ID = 'app.petsocial.profile';

const config: ExpoConfig = {
  name: 'Pet Social Profile',
  slug: 'pet-social-profile',
  version: '1.0.0',
  scheme: APP_SCHEME,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: palette.page,
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { output: 'single', themeColor: palette.page },
  experiments: { baseUrl: '/app', typedRoutes: true, reactCompiler: true },
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
