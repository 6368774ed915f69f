const path = require('node:path');
const appConfig = require('@vitrine/app/tailwind.config');

module.exports = {
  ...appConfig,
  content: [...appConfig.content, path.join(__dirname, 'browser/**/*.tsx')],
};
