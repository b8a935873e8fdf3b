// The one place where stand-ins enter a build. With the flag NAME set, each file under
// dev/stand-ins/NAME/ replaces the app's file of the same path.
const { existsSync } = require('node:fs');
const path = require('node:path');

/**
 * @param {import('expo/metro-config').MetroConfig} config
 * @param {string[]} flags
 * @returns {import('expo/metro-config').MetroConfig}
 */
module.exports = function withStandIns(config, flags) {
  const root = path.dirname(__dirname);
  const folders = flags.map((flag) => path.join(__dirname, 'stand-ins', flag));
  return {
    ...config,
    resolver: {
      ...config.resolver,
      resolveRequest(context, name, platform) {
        const real = context.resolveRequest(context, name, platform);
        if (real.type !== 'sourceFile') return real;
        const file = path.relative(root, real.filePath).replace('.web.', '.');
        if (file.startsWith('node_modules')) return real;
        const standIn = folders.map((folder) => path.join(folder, file)).find(existsSync);
        // A stand-in may import the file that it replaces.
        return standIn && standIn !== context.originModulePath ? { ...real, filePath: standIn } : real;
      },
    },
  };
};
