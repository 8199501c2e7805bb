import 'tsx/cjs';
import { palette } from '@pet-social/kit/src/tokens';
import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.petsocial.profile';

const config: ExpoConfig = {
  name: 'Pet Social Profile',
  slug: 'pet-social-profile',
  version: '1.0.0',
  scheme: 'petsocial',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: palette.page,
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { output: 'single', themeColor: palette.page },
  experiments: { baseUrl: '/app', typedRoutes: true, reactCompiler: true },
  plugins: [['expo-router', { asyncRoutes: { web: true }, sitemap: false }]],
};

export default config;
