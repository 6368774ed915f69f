import { useIsFocused } from '@react-navigation/native';
import { startTransition, useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SkinDataContext, useSkinData } from '@/hooks/use-skin-data';

/** Leaves the first moments after launch to the visible tab. */
const PRELOAD_DELAY_MS = 800;

/** Mounts and updates a hidden tab at low priority: it is ready when opened, and delays no tap. */
export function TabLayout({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const skinData = useSkinData();
  const deferredSkinData = useDeferredValue(skinData);
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) setIsMounted(true);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsMounted(true)), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <SkinDataContext value={isFocused ? skinData : deferredSkinData}>
      {/* Keeps the navigator's pointer-events switch from restyling the whole tab. */}
      <View className="pointer-events-auto flex-1">{isMounted && children}</View>
    </SkinDataContext>
  );
}
