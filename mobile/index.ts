import 'expo-router/entry';
import { defineBackgroundCheck } from './src/lib/device/background-check';

defineBackgroundCheck();
