const { createMetroConfig } = require('@vitrine/app/config/create-metro-config');

module.exports = createMetroConfig(__dirname, 'tailwind.config.cjs');
