module.exports = {
  presets: ['babel-preset-expo'],
  // drizzle-kit's migration index imports the .sql files as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
  // Metro implements `import()` itself. Jest needs it as a `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
}
