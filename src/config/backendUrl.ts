/** Babel replaces `process.env.BACKEND_URL` with its value when the app is bundled. */
declare const process: { env: { BACKEND_URL?: string } };

/** The development machine's loopback interface, as an emulator or a simulator addresses it. */
const DEVELOPMENT_URLS = {
  android: 'http://10.0.2.2:8787',
  ios: 'http://localhost:8787',
};

interface BuildTarget {
  platform: keyof typeof DEVELOPMENT_URLS;
  isDebugBuild: boolean;
}

/**
 * Returns the routing backend's base URL. It is empty only in a release bundle made outside Gradle
 * and Xcode, whose release builds fail unless `BACKEND_URL` is an https URL.
 */
export function getBackendUrl({ platform, isDebugBuild }: BuildTarget): string {
  return process.env.BACKEND_URL || (isDebugBuild ? DEVELOPMENT_URLS[platform] : '');
}
