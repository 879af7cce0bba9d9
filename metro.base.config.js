/** Applies the Metro settings that every entry point shares. */
function withRoundworkDefaults(config) {
  // Drizzle's generated migrations import .sql files.
  config.resolver.sourceExts.push('sql');
  // Inline requires evaluate a module at its first use, which keeps three, zod and the catalog out of start-up.
  // A module-level alias of an import (`const A = B`) is inlined as a CommonJS require, which bundles a second
  // copy of a package that has both builds. `npm run check:native` detects it.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { withRoundworkDefaults };
