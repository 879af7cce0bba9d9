import { randomBytes } from 'node:crypto';
import registerRequireContext from 'babel-plugin-require-context-hook/register';
import { AccessibilityInfo, AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { device } from '../../stand-ins/native/device';

jest.mock('expo-audio', () => jest.requireActual('../../stand-ins/native/expoAudio'));
jest.mock('expo-gl', () => jest.requireActual('../../stand-ins/native/expoGl'));
jest.mock('expo-sqlite', () => jest.requireActual('../../stand-ins/native/expoSqlite'));
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('../../stand-ins/native/Modal'));

const mockExpoModules = jest.requireActual('../../stand-ins/native/expoModules');
jest.mock('expo-document-picker', () => mockExpoModules.documentPicker);
jest.mock('expo-haptics', () => mockExpoModules.haptics);
jest.mock('expo-keep-awake', () => mockExpoModules.keepAwake);
jest.mock('expo-localization', () => mockExpoModules.localization);
jest.mock('expo-secure-store', () => mockExpoModules.secureStore);
jest.mock('expo-sharing', () => mockExpoModules.sharing);
jest.mock('expo-splash-screen', () => mockExpoModules.splashScreen);

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: jest.requireActual('../../../app.json').expo },
}));

// The preset gives every asset the same id.
jest.mock('../../../assets/sounds/finish.wav', () => 'finish');
jest.mock('../../../assets/sounds/rest.wav', () => 'rest');
jest.mock('../../../assets/sounds/round-end.wav', () => 'roundEnd');
jest.mock('../../../assets/sounds/tick.wav', () => 'tick');
jest.mock('../../../assets/sounds/work.wav', () => 'work');

// FlashList's own jestSetup mocks these native measurements too, but in 2.0.2 it leaves FlashList undefined.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

NativeModules.RNGetRandomValues = { getRandomBase64: (length) => randomBytes(length).toString('base64') };

// As on iOS, the state has no `isInternetReachable`, which is when netinfo would send its probe.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

const recordAnnouncement = (message) => device.announcements.push(message);
AccessibilityInfo.announceForAccessibility.mockImplementation(recordAnnouncement);
AccessibilityInfo.announceForAccessibilityWithOptions.mockImplementation(recordAnnouncement);

AppState.addEventListener = (type, listener) => DeviceEventEmitter.addListener(`appState.${type}`, listener);

// React Native defines this at start-up, in a step that the preset skips.
globalThis.self = globalThis;

registerRequireContext();
