module.exports = (api) => {
  api.cache(true);
  // Paper's plugin imports each component alone, which keeps the share extension's bundle small.
  return { presets: ['babel-preset-expo'], plugins: ['react-native-paper/babel'] };
};
