const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Map tiles and the PDF fonts ship as assets.
config.resolver.assetExts.push('txt', 'woff2');

module.exports = config;
