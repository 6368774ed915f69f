const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Prefers the `react-native` entry, as Metro does. CommonJS builds have lost their worklets. */
module.exports = (request, options) =>
  resolveWithWorklets(request, {
    ...options,
    packageFilter(manifest) {
      const entry = manifest['react-native'];
      return typeof entry === 'string' ? { ...manifest, main: entry } : manifest;
    },
  });
