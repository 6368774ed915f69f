import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';

interface PageHeadingProps {
  overline: string;
  title: string;
  trailing?: ReactNode;
}

export function PageHeading({ overline, title, trailing }: PageHeadingProps) {
  return (
    <View className="gap-1.5">
      <SplitRow>
        <Text variant="label" className="shrink">
          {overline}
        </Text>
        {trailing}
      </SplitRow>
      <Text role="heading" variant="display">
        {title}
      </Text>
    </View>
  );
}
