import { clsx } from 'clsx';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MOTION } from '@/constants/theme';

interface ToggleRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that its touch target is large. */
export function ToggleRow({ label, hint, isOn, onChange }: ToggleRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? 18 : 0, MOTION) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-11 flex-row items-center gap-3"
    >
      <View className="flex-1">
        <Text>{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <View
        className={clsx(
          'w-[46px] items-start rounded-full p-[3px]',
          isOn ? 'bg-carbon' : 'bg-silver',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-[22px] w-[22px] rounded-full bg-card" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
