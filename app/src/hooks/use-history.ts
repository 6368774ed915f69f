import { indexAppearances } from '@vitrine/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { usePlayerStores } from '@/hooks/use-account';
import { useSkinData } from '@/hooks/use-skin-data';

/** `days` is null while history loads. */
export function useHistory() {
  const { catalog } = useSkinData();
  const days = useStore(usePlayerStores().history);
  const appearances = useMemo(
    () => indexAppearances(days ?? [], (savedId) => catalog?.findSkin(savedId)?.id ?? savedId),
    [days, catalog],
  );
  return { days, appearances };
}
