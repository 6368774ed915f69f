import { formatCountdown } from '@vitrine/core';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ClockIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';

interface CountdownProps {
  verb: 'Resets' | 'Ends';
  endsAt: string;
  color?: ColorName;
}

/** Subscribes to the clock itself, so that a tick renders nothing else. */
export function Countdown({ verb, endsAt, color = 'pebble' }: CountdownProps) {
  const text = useCurrentTime((now) => {
    const timeLeftMs = Date.parse(endsAt) - now;
    return timeLeftMs > 0 ? `${verb} in ${formatCountdown(timeLeftMs)}` : 'Ended';
  });
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon glyph={ClockIcon} size={14} color={color} />
      <Text role="timer" variant="caption" color={color} isTabular className="shrink">
        {text}
      </Text>
    </View>
  );
}
