const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const NON_APP_DIRECTORIES = ['server', 'dev', 'e2e', 'docs', 'screenshots', 'test-results'];

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\].*)?$`);
}

const defaultConfig = getDefaultConfig(__dirname);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    // Metro neither watches nor resolves these, so an import of dev/ fails the bundle.
    blockList: [
      defaultConfig.resolver.blockList,
      ...NON_APP_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
};

module.exports = mergeConfig(defaultConfig, config);
