const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

function createDirectoryPattern(name) {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/[^\w/]/g, '\\$&')}`);
}

config.resolver.blockList = [
  ...config.resolver.blockList,
  ...['server', 'dist', '.cache', 'screenshots', 'test-results'].map(createDirectoryPattern),
];

// A module is evaluated at its first use, so a launch for a pushed turn loads no screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
