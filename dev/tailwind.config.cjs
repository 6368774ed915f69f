const path = require('node:path');
const appConfig = require('@vitrine/app/tailwind.config');

module.exports = {
  ...appConfig,
  // React Native for Web has its own CSS reset.
  corePlugins: { preflight: false },
  content: [...appConfig.content, path.join(__dirname, 'browser/**/*.tsx')],
};
