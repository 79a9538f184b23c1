import path from 'node:path';
import { findUnlinkedPackages, hasNativeCode } from '../autolinking';
import { MODULES_DIRECTORY } from '../runCommand';

const config = {
  dependencies: {
    'both-platforms': { platforms: { android: {}, ios: {} } },
    'android-only': { platforms: { android: {}, ios: null } },
  },
};

test('reports a package only on the platform that does not link it', () => {
  const packageNames = ['both-platforms', 'android-only'];
  expect(findUnlinkedPackages(packageNames, config, 'android')).toEqual([]);
  expect(findUnlinkedPackages(packageNames, config, 'ios')).toEqual(['android-only']);
});

test('reports a package that the config omits', () => {
  expect(findUnlinkedPackages(['omitted'], config, 'android')).toEqual(['omitted']);
});

test.each([
  ['react-native-maps', true],
  ['zustand', false],
])('hasNativeCode(%s) is %s', (packageName, expected) => {
  expect(hasNativeCode(path.join(MODULES_DIRECTORY, packageName))).toBe(expected);
});
