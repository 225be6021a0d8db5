const path = require('node:path');

const withNativeSocketBase64 = require('../../metro/withNativeSocketBase64');

const { resolveRequest } = withNativeSocketBase64({ resolver: {} }).resolver;

/** What takes the place of the native side, for Jest and for esbuild alike. */
module.exports = {
  aliases: {
    'react-native': path.join(__dirname, 'reactNative.ts'),
    expo: path.join(__dirname, 'expo.ts'),
    'expo-modules-core': path.join(__dirname, 'expo.ts'),
  },
  extensions: ['.native.ts', '.native.js', '.ts', '.js', '.json'],
  /** Asks the real Metro rule what `buffer` means in a file. Undefined where it means the usual. */
  bufferFor: (originModulePath) =>
    resolveRequest({ originModulePath, resolveRequest: () => ({}) }, 'buffer', 'android').filePath,
};
