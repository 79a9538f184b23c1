import { getBackendUrl } from '../backendUrl';

afterEach(() => jest.restoreAllMocks());

function setBackendUrl(backendUrl) {
  jest.replaceProperty(process, 'env', { ...process.env, BACKEND_URL: backendUrl });
}

test.each([
  ['android', 'http://10.0.2.2:8787'],
  ['ios', 'http://localhost:8787'],
])('a debug build on %s defaults to %s', (platform, expected) => {
  setBackendUrl('');
  expect(getBackendUrl({ platform, isDebugBuild: true })).toBe(expected);
});

test.each([true, false])('BACKEND_URL is used when isDebugBuild is %s', isDebugBuild => {
  setBackendUrl('https://routes.example.com');
  expect(getBackendUrl({ platform: 'android', isDebugBuild })).toBe('https://routes.example.com');
});

test('a release build never falls back to a development address', () => {
  setBackendUrl('');
  expect(getBackendUrl({ platform: 'android', isDebugBuild: false })).toBe('');
});
