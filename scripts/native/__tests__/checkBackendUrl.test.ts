import { runCommand } from '../runCommand';

function runCheck(backendUrl) {
  runCommand(process.execPath, ['scripts/native/checkBackendUrl.js'], { BACKEND_URL: backendUrl });
}

test.each(['https://routes.example.com', 'https://example.com:8443/api/'])('accepts %s', url => {
  expect(() => runCheck(url)).not.toThrow();
});

test.each([
  undefined,
  '',
  'http://routes.example.com',
  'routes.example.com',
  'https://',
  'https://example.com:port',
  'https://example.com?key=1',
  'https://example.com ',
])('rejects %p', url => {
  expect(() => runCheck(url)).toThrow('A release build needs BACKEND_URL');
});
