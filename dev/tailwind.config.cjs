const path = require('node:path');
const appConfig = require('@vitrine/app/tailwind.config');

module.exports = {
  ...appConfig,
  // React Native for Web has its own CSS reset.
  corePlugins: { preflight: false },
  // Otherwise every element carries 50 CSS variables, a cost that a phone does not have.
  experimental: { optimizeUniversalDefaults: true },
  content: [...appConfig.content, path.join(__dirname, 'browser/**/*.tsx')],
};
