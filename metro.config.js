const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Large or frequently rewritten directories that the app never imports from. */
const IGNORED_DIRECTORIES = ['.geodata', 'assets/bundled', 'dist', 'server'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines BACKEND_URL, and Metro's cache key does not cover the environment.
  cacheVersion: `BACKEND_URL=${process.env.BACKEND_URL ?? ''}`,
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...IGNORED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});
