import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { openSheetCount } from '@/store/open-sheets';

/** Hosts the sheets, and hides the page behind an open one from screen readers. */
export function SheetHost({ children }: { children: ReactNode }) {
  const isCovered = useStore(openSheetCount, (count) => count > 0);
  return (
    <BottomSheetModalProvider>
      <View aria-hidden={isCovered} className="flex-1">
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
