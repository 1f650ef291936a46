const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web bundle has the app config compiled in, and Metro's cache does not notice it change.
config.cacheVersion = JSON.stringify(getConfig(__dirname, { isPublicConfig: true }).exp);

// Or each uploaded photo and test result would refresh the running app.
config.resolver.blockList.push(/[\\/](\.data|test-results)[\\/]/);

// A module runs when it is first used, so that the app starts without running every screen's code.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
