// Replaces the native layer for every test, and starts each on a blank phone.
import { NativeModules } from 'react-native';
import { eraseDisk } from './phone/files';
import { EXPO_MODULES, REACT_NATIVE_MODULES } from './phone/native-modules';
import { phoneFetch, PhoneSocket } from './phone/network';
import { erasePhone } from './phone/state';

const core = jest.requireMock('expo-modules-core');
const findPresetModule = core.requireOptionalNativeModule;
function findModule(name) {
  if (!(name in EXPO_MODULES)) EXPO_MODULES[name] = findPresetModule(name);
  return EXPO_MODULES[name];
}
Object.assign(core, { requireOptionalNativeModule: findModule, requireNativeModule: findModule });
jest.doMock('expo-modules-core', () => core);
Object.defineProperties(NativeModules, Object.getOwnPropertyDescriptors(REACT_NATIVE_MODULES));
Object.assign(globalThis, { fetch: phoneFetch, WebSocket: PhoneSocket });
// Expo has installed its globals, and would replace `fetch` again at each launch.
jest.doMock('expo/src/winter', () => ({}));

// Hermes has none of these.
for (const name of ['Segmenter', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'DisplayNames']) delete Intl[name];

beforeEach(() => {
  erasePhone();
  eraseDisk();
});

// These draw or measure native views, which Jest has none of.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: () => {} },
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});
