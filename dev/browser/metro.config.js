const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');
const { createPageServer } = require('./pageServer');

module.exports = mergeConfig(phoneConfig, {
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  resolver: {
    platforms: ['web'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  server: { enhanceMiddleware: bundleMiddleware => createPageServer().use(bundleMiddleware) },
});
