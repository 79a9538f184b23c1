import packageJson from '../../package.json';

/** The Android and iOS builds read their version from the same field. */
export const APP_VERSION: string = packageJson.version;
