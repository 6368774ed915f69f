// Replaces global.css, and does with it what NativeWind's Metro transformer does.
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
// NativeWind skips this registration under test, which leaves `className` inert.
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

const css = Platform.select({
  ios: process.env.TEST_CSS_IOS,
  android: process.env.TEST_CSS_ANDROID,
});

injectData(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }));
