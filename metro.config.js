const { createConfig } = require('./metro.base.config');

module.exports = createConfig(__dirname);
