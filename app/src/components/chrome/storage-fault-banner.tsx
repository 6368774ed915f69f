import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { TriangleAlertIcon } from '@/components/ui/icons';
import { FLOATING_SHADOW, TOP_BAR_HEIGHT } from '@/constants/theme';
import { useRuntime } from '@/hooks/use-runtime';
import type { StorageFault } from '@/store/document-storage';

const NOTICES: Record<StorageFault, { title: string; message: string }> = {
  writeFailed: {
    title: 'Could not save',
    message: 'Your phone may be out of space. Free some and try again.',
  },
  readFailed: {
    title: 'Could not read saved data',
    message: 'Nothing was changed. Close Vitrine and open it again.',
  },
  damagedRow: {
    title: 'Some saved data was damaged',
    message: 'It was set aside, and the rest is intact.',
  },
};

export function StorageFaultBanner() {
  const { storageFault } = useRuntime();
  const fault = useStore(storageFault);
  const insets = useSafeAreaInsets();
  if (!fault) return null;
  return (
    <View
      className="absolute inset-x-5 mt-3 rounded-2xl"
      style={{ ...FLOATING_SHADOW, top: insets.top + TOP_BAR_HEIGHT }}
    >
      <Banner
        icon={TriangleAlertIcon}
        {...NOTICES[fault]}
        action={{ label: 'Dismiss', onPress: () => storageFault.setState(null) }}
      />
    </View>
  );
}
