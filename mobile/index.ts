import 'expo-router/entry';
import { defineBackgroundCheck } from './src/lib/device/background-check';
import { watchBrowserBack } from './src/lib/device/browser-exits';

defineBackgroundCheck();
watchBrowserBack();
