module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, and FormatJS uses static class blocks.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
  ],
  env: {
    // Metro implements import(), and Jest's CommonJS runtime does not.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
