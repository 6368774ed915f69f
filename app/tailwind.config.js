const path = require('node:path');

module.exports = {
  content: [path.join(__dirname, '{src,device}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...require('@vitrine/core/src/colors.json') },
    // Each weight is its own font file, and Android replaces a custom font that is given a weight.
    fontWeight: {},
    fontFamily: {
      regular: ['InstrumentSans_400Regular'],
      medium: ['InstrumentSans_500Medium'],
      semibold: ['InstrumentSans_600SemiBold'],
    },
  },
};
