import { createRuntime } from '@/services/runtime';

import { createFakeRiot } from './fake-riot';

export function createMemoryStorage() {
  const rows = new Map<string, string>();
  return {
    rows,
    getItem: async (key: string) => rows.get(key) ?? null,
    setItem: async (key: string, value: string) => void rows.set(key, value),
    removeItem: async (key: string) => void rows.delete(key),
    getAllKeys: async () => [...rows.keys()],
  };
}

/** Like a phone, it delivers while the app is closed, and skips an id that is still in the tray. */
function createFakeNotifier(clock) {
  const pending = new Map();
  const delivered = [];
  const trayIds = new Set();

  function deliverDue() {
    for (const [id, notification] of pending) {
      if (notification.at > clock.now()) continue;
      pending.delete(id);
      delivered.push({ ...notification, localHour: new Date(notification.at).getHours() });
      trayIds.add(id);
    }
  }

  return {
    deliverDue,
    getPermission: async () => 'granted',
    async schedule(title, body, at, { id, target }) {
      deliverDue();
      if (trayIds.has(id)) return;
      pending.set(id, { id, title, body, target, at: Math.max(at.getTime(), clock.now()) });
    },
    async cancel(id) {
      deliverDue();
      pending.delete(id);
    },
    clearTray() {
      deliverDue();
      trayIds.clear();
    },
    listPending() {
      deliverDue();
      return [...pending.values()];
    },
    listDelivered() {
      deliverDue();
      return [...delivered];
    },
  };
}

/** The hardware of one phone. It outlives the runtimes that are started on it. */
export function createFakeDevice(startTime = '2027-01-07T12:00:00Z') {
  const time = { now: Date.parse(startTime), deviceErrorMs: 0 };
  const clock = { now: () => time.now + time.deviceErrorMs };
  const riot = createFakeRiot({ now: () => time.now });
  let webViewCookies = {};
  let idCount = 0;

  const services = {
    clock,
    api: riot.api,
    riotAuth: riot.auth,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    notifier: createFakeNotifier(clock),
    cookieJar: {
      readRiotCookies: async () => webViewCookies,
      clearCookies: async () => void (webViewCookies = {}),
    },
    createId: () => `id-${(idCount += 1)}`,
  };

  return {
    ...services,
    time,
    riot,
    startRuntime: (overrides = {}) => createRuntime({ ...services, ...overrides }),
    async signIn(runtime, playerId = 'ava') {
      await runtime.loadState();
      await runtime.session.cleanUpSession();
      webViewCookies = { ssid: `${playerId}.0`, tdid: 'device' };
      await runtime.session.signIn(riot.issueTokens(playerId));
    },
    addWish(runtime, skinId: string) {
      const entry = {
        id: skinId,
        skinId,
        levelIndex: 1,
        variantId: null,
        createdAt: new Date(time.now).toISOString(),
      };
      return runtime.stores.wishlist.updateValue((entries) => [...entries, entry]);
    },
  };
}
