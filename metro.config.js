const { createConfig } = require('./metro.base.config');

// Expo's setting for apps without native tabs. It keeps their 977 KB icon font out of the Android bundle.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

module.exports = createConfig(__dirname);
