module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Rewrites Paper's barrel imports, so a release bundles only the components in use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
