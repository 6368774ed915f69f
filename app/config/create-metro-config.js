const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

exports.createMetroConfig = (projectRoot, tailwindConfigName) =>
  withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(projectRoot, 'global.css'),
    configPath: path.join(projectRoot, tailwindConfigName),
    // NativeWind's default rem is 14 on a phone and 16 in a browser.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
