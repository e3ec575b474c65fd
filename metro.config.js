const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    // The default is an absolute path, which keeps two checkouts from sharing Metro's cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
    // The story entry points find stories with require.context.
    unstable_allowRequireContext: true,
  },
});
