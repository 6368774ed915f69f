import type { StoreSnapshot } from '@vitrine/core';
import type { AxiosInstance } from 'axios';

import type { Runtime } from '@/services/runtime';

/** Runs once for each player: a second run would fill the gaps and undo "Clear history". */
export async function seedHistory(
  deviceRoutes: AxiosInstance,
  runtime: Runtime,
  playerId: string,
): Promise<void> {
  const seededKey = `vitrine-dev/history-seeded/${playerId}`;
  if (localStorage.getItem(seededKey)) return;

  const response = await deviceRoutes.get<StoreSnapshot[]>(`/history/${playerId}`);
  for (const snapshot of response.data) await runtime.history.saveSnapshot(snapshot);
  localStorage.setItem(seededKey, 'true');
}
