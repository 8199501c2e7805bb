module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Jest cannot run import(), which Metro handles by itself.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
