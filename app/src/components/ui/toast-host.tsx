import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { FLOATING_SHADOW, GUTTER, MOTION } from '@/constants/theme';
import { hideToast, toastStore } from '@/store/toast';

const VISIBLE_DURATION_MS = 6000;
/** Clears the tab bar and a docked button. */
const BOTTOM_OFFSET = 84;

export function ToastHost() {
  const toast = useStore(toastStore);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action ? VISIBLE_DURATION_MS : VISIBLE_DURATION_MS / 2,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action, extraOffset = 0 } = toast;
  return (
    <Animated.View
      entering={FadeIn.duration(MOTION.duration)}
      style={{
        position: 'absolute',
        alignSelf: 'center',
        marginHorizontal: GUTTER,
        bottom: insets.bottom + BOTTOM_OFFSET + extraOffset,
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <View
        role="status"
        style={FLOATING_SHADOW}
        className="min-h-11 flex-row items-center gap-3 rounded-3xl bg-slate px-5"
      >
        <Text variant="caption" weight="medium" color="card" className="shrink py-3">
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color="gold"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}
