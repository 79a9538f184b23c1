import { transformSync } from '@babel/core';
import inlineBackendUrl from '../inlineBackendUrl';

function transformCode(code, backendUrl) {
  return transformSync(code, { configFile: false, plugins: [[inlineBackendUrl, { backendUrl }]] })
    .code;
}

test('replaces BACKEND_URL with its value', () => {
  expect(transformCode('use(process.env.BACKEND_URL);', 'https://example.com')).toBe(
    'use("https://example.com");',
  );
});

test('replaces an unset BACKEND_URL with an empty string', () => {
  expect(transformCode('use(process.env.BACKEND_URL);', undefined)).toBe('use("");');
});

test('leaves other environment variables out of the bundle', () => {
  expect(transformCode('use(process.env.HOME);', 'https://example.com')).toBe(
    'use(process.env.HOME);',
  );
});
