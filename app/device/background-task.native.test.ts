import { BackgroundTaskResult } from 'expo-background-task';

import { taskScheduler } from '../test/native/fakes/task-scheduler';
import { backgroundScheduler, defineBackgroundTask } from './background-task';

const runStoreCheck = jest.fn();

beforeEach(async () => {
  defineBackgroundTask(runStoreCheck);
  await backgroundScheduler.registerTask();
});

test('registers with the shortest interval', () => {
  expect([...taskScheduler.tasks.values()]).toEqual([{ minimumInterval: 15 }]);
});

test('reports success after running the store check', async () => {
  await expect(taskScheduler.runTask()).resolves.toBe(BackgroundTaskResult.Success);
  expect(runStoreCheck).toHaveBeenCalledTimes(1);
});

test('reports failure when the store check rejects', async () => {
  runStoreCheck.mockRejectedValueOnce(new Error('timeout'));
  await expect(taskScheduler.runTask()).resolves.toBe(BackgroundTaskResult.Failed);
});

test('unregistering is idempotent', async () => {
  await backgroundScheduler.unregisterTask();
  await backgroundScheduler.unregisterTask();
  expect(taskScheduler.tasks.size).toBe(0);
});
