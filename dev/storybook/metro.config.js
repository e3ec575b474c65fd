const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

module.exports = mergeConfig(phoneConfig, {
  // A debug build always requests the phone's dev entry point.
  server: { rewriteRequestUrl: url => url.replace('/dev/phone/index.', '/dev/storybook/index.') },
});
