import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { createHttpRoutingService } from '../../httpRouting';
import { AndroidDateDialog } from '../AndroidDateDialog';
import { createNativeServices } from '../createNativeServices';
import { IosDateSheet } from '../IosDateSheet';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'es-PY' }, { languageTag: 'pt-BR' }],
}));
jest.mock('../../httpRouting');

// These modules load a native module on import, and have their own tests.
jest.mock('../nativeConnectivity', () => ({ createNativeConnectivityService: jest.fn() }));
jest.mock('../NativeDocumentPreview', () => ({}));
jest.mock('../nativeFiles', () => ({}));
jest.mock('../nativeHaptics', () => ({}));
jest.mock('../nativePdf', () => ({ createNativePdfService: jest.fn() }));
jest.mock('../NativeRouteMap', () => ({}));
jest.mock('../nativeSharing', () => ({}));
jest.mock('../nativeStorage', () => ({ createNativeStorageService: jest.fn() }));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("lists the device's languages in order of preference", () => {
  expect(createNativeServices().locale.getLanguageTags()).toEqual(['es-PY', 'pt-BR']);
});

test('reads the system clock on each call', () => {
  const { clock } = createNativeServices();
  jest.useFakeTimers({ now: new Date(2026, 7, 15) });
  expect(clock.getNow()).toEqual(new Date(2026, 7, 15));
});

test('fades the splash screen out', () => {
  createNativeServices().splash.hide();
  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

test('routes through the backend URL of the platform', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.replaceProperty(process, 'env', { ...process.env, BACKEND_URL: '' });
  createNativeServices();
  expect(createHttpRoutingService).toHaveBeenLastCalledWith('http://10.0.2.2:8787');
});

test.each([
  ['android', AndroidDateDialog],
  ['ios', IosDateSheet],
])('uses the date picker of %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(createNativeServices().DatePicker).toBe(expected);
});
