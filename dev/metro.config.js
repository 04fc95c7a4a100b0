require('./node-polyfills');

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The default list excludes ../src.
config.watchFolders = [path.resolve(__dirname, '..')];
// sql.js loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
