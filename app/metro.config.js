const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Core and the installed packages are outside this folder.
module.exports = mergeConfig(getDefaultConfig(__dirname), { watchFolders: [path.join(__dirname, '..')] });
