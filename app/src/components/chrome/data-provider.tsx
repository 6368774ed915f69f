import { useEffect, type ReactNode } from 'react';

import { usePlayerStores } from '@/hooks/use-account';
import { useRuntime } from '@/hooks/use-runtime';
import { SkinDataContext, useJoinedSkinData } from '@/hooks/use-skin-data';
import { startForegroundWork } from '@/services/foreground';

/** Keeps the data current while screens are mounted, and provides it to them. */
export function DataProvider({ children }: { children: ReactNode }) {
  const runtime = useRuntime();
  const { history, alerts } = usePlayerStores();

  useEffect(() => startForegroundWork(runtime), [runtime]);

  useEffect(() => {
    // `runtime.storageFault` reports a failed read.
    void Promise.allSettled([history.loadDays(), alerts.loadValue()]);
  }, [history, alerts]);

  return <SkinDataContext value={useJoinedSkinData()}>{children}</SkinDataContext>;
}
