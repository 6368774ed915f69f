import './global.css';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/app';
import { createRuntime } from '@/services/runtime';

import { parseApiUrl } from './config/parse-api-url';
import { defineBackgroundTask } from './device/background-task';
import { createDeviceServices } from './device/device-services';
import { SignInWebView } from './device/sign-in-web-view';

const apiUrl = parseApiUrl(Constants.expoConfig?.extra?.apiUrl);
const linkPrefixes = ['vitrine://', apiUrl.origin];

// The background task and the screens share one runtime, so neither overwrites the other's writes.
const runtime = createRuntime(createDeviceServices(apiUrl.href));

defineBackgroundTask(() => runtime.storeCheck.runInBackground());

registerRootComponent(function Root() {
  return createElement(App, { runtime, SignInView: SignInWebView, linkPrefixes });
});
