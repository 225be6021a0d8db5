module.exports = {
  displayName: 'interface',
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: [
    '<rootDir>/{components,hooks,navigation,screens,stores,styles}/**/__tests__/*.test.{ts,tsx}',
  ],
};
