module.exports = {
  presets: ['babel-preset-expo'],
  // Jest loads everything as CommonJS, screens that the app loads on demand included.
  env: {
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
