/** Like `Promise.all`, but rejects only after every task has settled. */
export async function settleAll(tasks: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
