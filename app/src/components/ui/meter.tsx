import { View } from 'react-native';

interface MeterProps {
  label: string;
  value: number;
  max: number;
}

export function Meter({ label, value, max }: MeterProps) {
  const percent = value >= max ? 100 : Math.floor((100 * value) / max);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 overflow-hidden rounded-full bg-plinth"
    >
      <View className="h-full rounded-full bg-bronze" style={{ width: `${percent}%` }} />
    </View>
  );
}
