import type { FastifyBaseLogger } from 'fastify';

/** Repeats background tasks. Runs of one task never overlap. */
export function createScheduler(log: FastifyBaseLogger) {
  const timers: ReturnType<typeof setInterval>[] = [];
  const activeRuns = new Map<string, Promise<void>>();
  const failingTaskNames = new Set<string>();

  async function runTask(name: string, task: () => Promise<void>): Promise<void> {
    try {
      await task();
      failingTaskNames.delete(name);
    } catch (err) {
      // An outage is logged once, not on every run.
      if (!failingTaskNames.has(name)) log.warn({ err, task: name }, 'Background task failed');
      failingTaskNames.add(name);
    }
  }

  return {
    runTask,

    repeatTask(name: string, intervalMs: number, task: () => Promise<void>): void {
      function startRun(): void {
        if (activeRuns.has(name)) return;
        const run = runTask(name, task).finally(() => activeRuns.delete(name));
        activeRuns.set(name, run);
      }
      timers.push(setInterval(startRun, intervalMs));
      startRun();
    },

    async stop(): Promise<void> {
      timers.forEach(clearInterval);
      await Promise.all(activeRuns.values());
    },
  };
}
