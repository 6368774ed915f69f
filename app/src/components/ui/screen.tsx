import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { COLORS } from '@vitrine/core';
import { use, useRef } from 'react';
import { RefreshControl, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FILL, GUTTER } from '@/constants/theme';

interface ScreenProps extends ScrollViewProps {
  /** Enables pull-to-refresh. */
  onRefresh?(): Promise<unknown>;
  isDark?: boolean;
}

export function Screen({ onRefresh, isDark, ...props }: ScreenProps) {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const insets = useSafeAreaInsets();
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const refresh = useMutation({ mutationFn: onRefresh });

  return (
    <View className={isDark ? 'flex-1 bg-carbon' : 'flex-1 bg-paper'}>
      <ScrollView
        ref={scrollRef}
        style={FILL}
        contentContainerStyle={{
          flexGrow: 1,
          gap: GUTTER,
          padding: GUTTER,
          paddingBottom: GUTTER + bottomInset,
        }}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={refresh.isPending}
              onRefresh={() => refresh.mutate()}
              tintColor={isDark ? COLORS.gold : COLORS.bronze}
              colors={[COLORS.bronze]}
            />
          )
        }
        {...props}
      />
    </View>
  );
}
