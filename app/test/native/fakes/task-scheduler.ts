import { createExpoModule } from './expo-module';

const EXECUTE_EVENT = 'TaskManager.executeTask';
const STATUS_AVAILABLE = 2;

export const taskScheduler = {
  /** Registration options by task name. */
  tasks: new Map(),

  reset() {
    this.tasks.clear();
  },

  /** Disconnects the JavaScript runtimes that were loaded before, as a process exit does. */
  disconnectRuntimes() {
    taskManagerModule.removeAllListeners(EXECUTE_EVENT);
  },

  /** Runs the registered task and resolves to the result that it reports. */
  runTask() {
    const [taskName] = this.tasks.keys();
    return new Promise((resolve) => {
      taskManagerModule.notifyTaskFinishedAsync = async (_name, { result }) => resolve(result);
      taskManagerModule.emit(EXECUTE_EVENT, { executionInfo: { eventId: 'wake-up', taskName } });
    });
  },
};

const taskManagerModule = createExpoModule('ExpoTaskManager', {
  EVENT_NAME: EXECUTE_EVENT,
  isTaskRegisteredAsync: async (name) => taskScheduler.tasks.has(name),
});

export const taskModules = [
  taskManagerModule,
  createExpoModule('ExpoBackgroundTask', {
    getStatusAsync: async () => STATUS_AVAILABLE,
    async registerTaskAsync(name, options) {
      taskScheduler.tasks.set(name, options);
    },
    async unregisterTaskAsync(name) {
      if (!taskScheduler.tasks.delete(name)) throw new Error(`Task ${name} is not registered`);
    },
  }),
];
