import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';

interface PageHeadingProps {
  overline: string;
  title: string;
  trailing?: ReactNode;
  isDark?: boolean;
}

export function PageHeading({ overline, title, trailing, isDark }: PageHeadingProps) {
  return (
    <View className="gap-1.5">
      <SplitRow>
        <Text variant="label" color={isDark ? 'silver' : 'graphite'} className="shrink">
          {overline}
        </Text>
        {trailing}
      </SplitRow>
      <Text role="heading" variant="display" color={isDark ? 'card' : 'carbon'}>
        {title}
      </Text>
    </View>
  );
}
