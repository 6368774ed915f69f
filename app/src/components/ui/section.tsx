import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';

interface SectionProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps) {
  return (
    <View className="gap-3">
      <SplitRow>
        <Text role="heading" aria-level={2} variant="label" className="shrink">
          {title}
        </Text>
        {trailing}
      </SplitRow>
      {children}
    </View>
  );
}
