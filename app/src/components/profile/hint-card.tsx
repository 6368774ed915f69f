import type { ItemType } from '@vitrine/core';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { ItemArt } from '@/components/skin/item-art';
import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';

interface HintCardProps {
  icon: LucideIcon;
  /** Its picture replaces the icon. */
  item?: { type: ItemType; imageUrl: string | null };
  title: string;
  message: string;
}

export function HintCard({ icon, item, title, message }: HintCardProps) {
  return (
    <Panel className="flex-row items-center">
      <ItemArt
        imageUrl={item?.imageUrl ?? null}
        type={item?.type}
        tier={null}
        fallback={<Icon glyph={icon} size={22} color="bronze" />}
        className="h-14 w-14 rounded-2xl"
      />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{title}</Text>
        <Text variant="caption">{message}</Text>
      </View>
    </Panel>
  );
}
