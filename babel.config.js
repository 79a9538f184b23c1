module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  // Bundles only the Paper components that the app imports.
  env: { production: { plugins: ['react-native-paper/babel'] } },
  overrides: [
    {
      // Jest reads the variable at run time.
      test: (_filename, { caller }) => caller?.name === 'metro',
      plugins: [['./scripts/native/inlineBackendUrl', { backendUrl: process.env.BACKEND_URL }]],
    },
  ],
};
