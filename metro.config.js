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

module.exports = config;
