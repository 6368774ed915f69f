import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ChevronRightIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

interface LinkRowProps {
  label: string;
  hint?: string;
  value?: string;
  onPress(): void;
}

export function LinkRow({ label, hint, value, onPress }: LinkRowProps) {
  return (
    <Touchable onPress={onPress} className="min-h-11 flex-row items-center gap-2">
      <View className="flex-1">
        <Text>{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      {value ? (
        <Text color="graphite" isTabular>
          {value}
        </Text>
      ) : null}
      <Icon glyph={ChevronRightIcon} size={18} color="pebble" />
    </Touchable>
  );
}
