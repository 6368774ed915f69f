module.exports = require('@vitrine/app/babel.config');
