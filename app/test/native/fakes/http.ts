import { EventEmitter } from 'node:events';

import { connectivity } from './connectivity';
import { createExpoModule } from './expo-module';

/**
 * Receives every request of XMLHttpRequest and expo/fetch, and resolves to
 * `{ status, headers, body }`, with `headers` as name-value pairs. It opens no socket by itself.
 */
export const handleHttpRequest = jest.fn();

export class HttpTimeoutError extends Error {}

async function sendRequest(request) {
  if (!connectivity.isConnected) throw new Error('The device is offline');
  const { status, headers = [], body = '' } = await handleHttpRequest(request);
  return { status, headers, body };
}

const networkingEvents = new EventEmitter().setMaxListeners(0);
let lastRequestId = 0;

/** The native side of React Native's XMLHttpRequest. */
export const networkingModule = {
  addListener(eventName, listener) {
    networkingEvents.on(eventName, listener);
    return { remove: () => networkingEvents.off(eventName, listener) };
  },

  async sendRequest(method, _name, url, headers, body, _type, _incremental, timeout, onCreated) {
    const id = ++lastRequestId;
    const emit = (eventName, ...values) => networkingEvents.emit(eventName, [id, ...values]);
    onCreated(id);
    try {
      const response = await sendRequest({ method, url, headers, body, timeout });
      emit('didReceiveNetworkResponse', response.status, Object.fromEntries(response.headers), url);
      emit('didReceiveNetworkData', response.body);
      emit('didCompleteNetworkResponse', null, false);
    } catch (error) {
      emit('didCompleteNetworkResponse', String(error), error instanceof HttpTimeoutError);
    }
  },
};

class NativeResponse extends globalThis.expo.SharedObject {
  get status() {
    return this.result.status;
  }

  get _rawHeaders() {
    return this.result.headers;
  }

  async text() {
    return this.result.body;
  }
}

class NativeRequest {
  constructor(response) {
    this.response = response;
  }

  async start(url, init, body) {
    this.response.result = await new Promise((resolve, reject) => {
      this.cancel = () => reject(new Error('The request was canceled'));
      sendRequest({ ...init, url, body, headers: Object.fromEntries(init.headers) }).then(
        resolve,
        reject,
      );
    });
  }
}

export const fetchModule = createExpoModule('ExpoFetchModule', { NativeRequest, NativeResponse });
