const { getDefaultConfig } = require('expo/metro-config');
const { withRoundworkDefaults } = require('./metro.base.config');

module.exports = withRoundworkDefaults(getDefaultConfig(__dirname));
