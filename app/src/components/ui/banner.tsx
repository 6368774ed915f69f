import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message?: string | null;
  action?: { label: string; onPress(): void; disabled?: boolean };
}

export function Banner({ icon, title, message, action }: BannerProps) {
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center gap-3 rounded-2xl bg-plinth px-4"
    >
      <Icon glyph={icon} size={18} color="bronze" />
      <View className="flex-1 gap-0.5 py-3">
        <Text variant="caption" weight="semibold" color="carbon">
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color="graphite">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <TextButton {...action} className="max-w-[36%]" />}
    </View>
  );
}
