import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

/** Pulses the `SkeletonBlock`s inside it, which are laid out like the content that is loading. */
export function Skeleton({ label, children }: { label: string; children: ReactNode }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 900 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={{ opacity, gap: 16 }}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }) {
  return <View className={clsx('bg-plinth', className)} />;
}
