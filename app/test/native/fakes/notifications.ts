import { Platform } from 'react-native';

import { createExpoModule } from './expo-module';

const createInitialState = () => ({
  permission: 'undetermined',
  promptAnswer: 'granted',
  schedulingError: null,
  channels: new Map(),
  pending: new Map(),
  /** One entry each time that the phone would sound. */
  presented: [],
  lastResponse: null,
});

export const notificationCenter = {
  ...createInitialState(),

  reset() {
    Object.assign(this, createInitialState());
  },

  tapNotification(request) {
    this.lastResponse = { notification: { request } };
    this.emitTapEvent(request);
  },

  emitTapEvent(request) {
    emitterModule.emit('onDidReceiveNotificationResponse', { notification: { request } });
  },

  /** Resolves to the behavior that the app chooses for a notification in the foreground. */
  receiveInForeground(request) {
    return new Promise((resolve) => {
      handlerModule.handleNotificationAsync = async (_id, behavior) => resolve(behavior);
      handlerModule.emit('onHandleNotification', { id: 'handler', notification: { request } });
    });
  },
};

const emitterModule = createExpoModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => notificationCenter.lastResponse,
  clearLastNotificationResponse() {
    notificationCenter.lastResponse = null;
  },
});

const handlerModule = createExpoModule('ExpoNotificationsHandlerModule', {});

async function getPermissionsAsync() {
  const { permission } = notificationCenter;
  const canAskAgain = permission !== 'denied';
  // Android 13 and later never report "undetermined".
  const status = Platform.OS === 'android' && permission === 'undetermined' ? 'denied' : permission;
  return { status, canAskAgain };
}

export const notificationModules = [
  emitterModule,
  handlerModule,
  createExpoModule('ExpoNotificationChannelGroupManager', {}),
  createExpoModule('ExpoNotificationPermissionsModule', {
    getPermissionsAsync,
    requestPermissionsAsync() {
      if (notificationCenter.permission === 'undetermined') {
        notificationCenter.permission = notificationCenter.promptAnswer;
      }
      return getPermissionsAsync();
    },
  }),
  createExpoModule('ExpoNotificationChannelManager', {
    setNotificationChannelAsync: async (id, channel) =>
      notificationCenter.channels.set(id, channel),
  }),
  createExpoModule('ExpoNotificationPresenter', {
    getPresentedNotificationsAsync: async () =>
      notificationCenter.presented.map((request) => ({ request })),
  }),
  createExpoModule('ExpoNotificationScheduler', {
    async scheduleNotificationAsync(identifier, content, trigger) {
      if (notificationCenter.schedulingError) throw notificationCenter.schedulingError;
      const request = { identifier, content, trigger };
      if (trigger?.type === 'date') notificationCenter.pending.set(identifier, request);
      else notificationCenter.presented.push(request);
    },
    async cancelScheduledNotificationAsync(identifier) {
      notificationCenter.pending.delete(identifier);
    },
  }),
];
