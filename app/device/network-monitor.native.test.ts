import { setImmediate as flushPromises } from 'node:timers/promises';

import { connectivity } from '../test/native/fakes/connectivity';
import { networkMonitor } from './network-monitor';

const listener = jest.fn();
let unsubscribe: () => void;

afterEach(() => unsubscribe());

test('reports the current state, then each change', async () => {
  connectivity.setConnected(false);
  unsubscribe = networkMonitor.subscribe(listener);
  await flushPromises();
  connectivity.setConnected(true);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('discards an initial state that resolves after a change', async () => {
  unsubscribe = networkMonitor.subscribe(listener);
  connectivity.setConnected(false);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[false]]);
});

test('reports nothing after unsubscribing', async () => {
  unsubscribe = networkMonitor.subscribe(listener);
  unsubscribe();
  connectivity.setConnected(false);
  await flushPromises();
  expect(listener).not.toHaveBeenCalled();
});
