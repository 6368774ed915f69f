import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock } from '@vitrine/core';
import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '@/services/device-services';

import { createApiClient } from './api-client';
import { backgroundScheduler } from './background-task';
import { cookieJar } from './cookie-jar';
import { networkMonitor } from './network-monitor';
import { createNotifier } from './notifier';
import { riotAuthClient } from './riot-auth-client';
import { secureStorage } from './secure-storage';
import { systemActions } from './system-actions';

export function createDeviceServices(apiUrl: string): DeviceServices {
  return {
    api: createApiClient(apiUrl),
    notifier: createNotifier(),
    storage: AsyncStorage,
    secureStorage,
    cookieJar,
    riotAuth: riotAuthClient,
    backgroundScheduler,
    network: networkMonitor,
    system: systemActions,
    clock: systemClock,
    createId: randomUUID,
  };
}
