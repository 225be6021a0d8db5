const path = require('node:path');

const SHIM = path.join(__dirname, '../platform/phone/sockets/nativeBase64Buffer.ts');
const SOCKET_LIBRARY = /[\\/]react-native-tcp-socket[\\/]src[\\/]/;

/** Base64 in JavaScript would hold every transfer to a few MB/s. Other importers keep the real `buffer`. */
module.exports = (config) => {
  const resolveNext = config.resolver.resolveRequest;
  const resolveRequest = (context, name, platform) =>
    name === 'buffer' && SOCKET_LIBRARY.test(context.originModulePath)
      ? { type: 'sourceFile', filePath: SHIM }
      : (resolveNext ?? context.resolveRequest)(context, name, platform);
  return { ...config, resolver: { ...config.resolver, resolveRequest } };
};
