import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { HeartIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';

export interface BadgeProps {
  icon: LucideIcon;
  label: string;
}

/** Sits in the top left corner of a picture. */
export function Badge({ icon, label }: BadgeProps) {
  return (
    <View className="absolute left-2 top-2 max-w-[92%] flex-row items-center gap-1 rounded bg-carbon px-1.5 py-1">
      <Icon glyph={icon} size={10} color="card" strokeWidth={2.5} isFilled={icon === HeartIcon} />
      <Text
        variant="footnote"
        weight="medium"
        color="card"
        maxFontSizeMultiplier={1.2}
        className="shrink uppercase tracking-[0.8px]"
      >
        {label}
      </Text>
    </View>
  );
}
