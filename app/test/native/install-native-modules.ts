import asyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { randomUUID } from 'node:crypto';
import { AppState, NativeModules } from 'react-native';

import { connectivity, networkModule } from './fakes/connectivity';
import { constantsModule } from './fakes/constants';
import { cookieManagerModule, cookieStores } from './fakes/cookie-stores';
import { createExpoModule } from './fakes/expo-module';
import { fetchModule, handleHttpRequest, networkingModule } from './fakes/http';
import { keychain, secureStoreModule } from './fakes/keychain';
import { linking, linkingModule } from './fakes/linking';
import { notificationCenter, notificationModules } from './fakes/notifications';
import { taskModules, taskScheduler } from './fakes/task-scheduler';
import { webViewModule } from './fakes/web-view';

const expoModules = [
  ...notificationModules,
  ...taskModules,
  constantsModule,
  fetchModule,
  networkModule,
  secureStoreModule,
  linkingModule,
  createExpoModule('ExpoCrypto', { randomUUID }),
  createExpoModule('ExpoHaptics', {
    impactAsync: jest.fn(),
    notificationAsync: jest.fn(),
    performHapticsAsync: jest.fn(),
    selectionAsync: jest.fn(),
  }),
  createExpoModule('ExpoLocalization', {
    getLocales: () => [{ languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' }],
  }),
];

const findExpoModule = (name) => expoModules.find((module) => module.__expo_module_name__ === name);

// Each factory returns the same fakes, so device state outlives a reset of the module registry.
const expoModulesCore = jest.requireMock('expo-modules-core');
const { requireNativeModule, requireOptionalNativeModule } = expoModulesCore;
Object.assign(expoModulesCore, {
  // jest-expo imitates Expo Go, whose module a release build lacks.
  requireNativeModule: (name) =>
    name === 'ExpoGo' ? null : (findExpoModule(name) ?? requireNativeModule(name)),
  requireOptionalNativeModule: (name) => findExpoModule(name) ?? requireOptionalNativeModule(name),
});
jest.doMock('expo-modules-core', () => expoModulesCore);
jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage);
jest.doMock('react-native/Libraries/Network/RCTNetworking', () => ({ default: networkingModule }));

Object.defineProperties(NativeModules, {
  CookieManager: { value: cookieManagerModule },
  RNCWebViewModule: { value: webViewModule },
});

AppState.currentState = 'active';

// With React Native's XMLHttpRequest installed, axios selects the same adapter as on a phone.
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;

beforeEach(async () => {
  for (const fake of [
    connectivity,
    cookieStores,
    keychain,
    linking,
    notificationCenter,
    taskScheduler,
  ]) {
    fake.reset();
  }
  handleHttpRequest.mockReset();
  await asyncStorage.clear();
});
