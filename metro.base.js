const { getDefaultConfig } = require('expo/metro-config');

/** Returns Expo's default configuration, with SVG files compiled to components. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
  config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== 'svg');
  config.resolver.sourceExts.push('svg');
  return config;
}

module.exports = { createMetroConfig };
