const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro settings that every entry point shares. */
function createConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Drizzle's generated migrations import .sql files.
  config.resolver.sourceExts.push('sql');
  config.transformer.getTransformOptions = async () => ({
    transform: {
      // React Native's default. Expo's import support adds a getter for each export: 240 KB of bytecode.
      experimentalImportSupport: false,
      // Evaluates a module at the first use of a named import, which keeps three and zod out of start-up.
      // A module-level alias (`const A = importedName`) is inlined as a CommonJS require, which bundles both
      // builds of a dual package. `npm run check:native` detects that.
      inlineRequires: true,
    },
  });
  return config;
}

/** Returns the Metro settings of a browser project in a subdirectory. */
function createBrowserConfig(projectRoot) {
  const config = createConfig(projectRoot);
  config.watchFolders = [__dirname];
  // expo-sqlite runs as WebAssembly in a browser.
  config.resolver.assetExts.push('wasm');
  return config;
}

module.exports = { createConfig, createBrowserConfig };
