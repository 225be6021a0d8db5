module.exports = (onNode) => ({
  ...onNode,
  displayName: 'phone',
  testMatch: ['<rootDir>/{platform/phone,modules,plugins}/**/__tests__/*.test.ts'],
});
