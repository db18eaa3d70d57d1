const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const escapeRegExp = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

const serverDirectory = path.join(__dirname, 'server', path.sep);

// The package maps this subpath in both "exports" and its legacy fields. Metro warns when it
// applies both, so it reads only "exports", which resolves to the same file.
const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === '@exodus/bytes/utf16.js'
      ? { ...context, mainFields: ['main'] }
      : context,
    moduleName,
    platform,
  );

// The default configuration enables inline requires.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: [new RegExp(`^${escapeRegExp(serverDirectory)}`)],
    resolveRequest,
  },
});
