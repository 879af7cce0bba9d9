const { createBrowserConfig } = require('../metro.base.config');

module.exports = createBrowserConfig(__dirname);
