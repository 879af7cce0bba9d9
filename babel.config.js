module.exports = (api) => {
  api.cache(true);
  return {
    // The oldest @babel/runtime that Expo allows. Without a version, Babel copies newer helpers into each module.
    presets: [['babel-preset-expo', { enableBabelRuntime: '7.20.0' }]],
    // Drizzle's generated migrations import .sql files as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
