import { ApiError } from '@/services/api-client';

const REQUEST_FAILURE_RATE = 0.2;
const NOTIFIER_FAILURE_RATE = 0.15;
const KILL_RATE_PER_WRITE = 0.03;
const WRONG_REFUSAL_RATE = 0.3;

function wrapMethods(service, names: string[], intercept) {
  const wrappers = names.map((name) => [
    name,
    (...args) => intercept(() => service[name](...args), name, args),
  ]);
  return { ...service, ...Object.fromEntries(wrappers) };
}

/** Starts one app process whose requests, notifications and writes go through fault injection. */
export function startFaultyProcess({ device, random, faultCounts, onWrite }) {
  const process = { isKilled: false, hasNotifierFailed: false };

  function assertAlive() {
    if (process.isKilled) throw new Error('The process was killed');
  }

  function drawFault(name: string, rate: number) {
    assertAlive();
    const isFault = random() < rate;
    if (isFault) faultCounts[name] = (faultCounts[name] ?? 0) + 1;
    return isFault;
  }

  async function interceptWrite(write, methodName, [key, row]) {
    process.isKilled = drawFault('kill', KILL_RATE_PER_WRITE);
    assertAlive();
    if (methodName === 'setItem') onWrite(key, row);
    return write();
  }

  const runtime = device.startRuntime({
    storage: wrapMethods(device.storage, ['setItem', 'removeItem'], interceptWrite),
    secureStorage: wrapMethods(device.secureStorage, ['setItem', 'removeItem'], interceptWrite),
    api: wrapMethods(device.api, Object.keys(device.api), async (request) => {
      if (drawFault('failedRequest', REQUEST_FAILURE_RATE))
        throw new ApiError(random() < 0.5 ? null : 503, 'injected');
      return request();
    }),
    riotAuth: wrapMethods(device.riotAuth, ['sendRequest'], async (request) => {
      if (drawFault('failedReauth', REQUEST_FAILURE_RATE))
        return { status: random() < 0.5 ? 403 : 429, location: null, setCookie: null };
      const response = await request();
      if (response.setCookie && drawFault('wrongRefusal', WRONG_REFUSAL_RATE))
        device.riot.pendingRefusalCount = random() < 0.5 ? 1 : 2;
      return response;
    }),
    notifier: wrapMethods(device.notifier, ['schedule', 'cancel'], async (call) => {
      if (!drawFault('notifierFailure', NOTIFIER_FAILURE_RATE)) return call();
      process.hasNotifierFailed = true;
      throw new Error('Injected notifier failure');
    }),
  });

  return Object.assign(process, { runtime });
}
