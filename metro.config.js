const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The Storybook entry points find stories with require.context.
  transformer: { unstable_allowRequireContext: true },
});
