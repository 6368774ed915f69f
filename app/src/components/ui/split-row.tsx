import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

import { Text } from '@/components/ui/text';

/** Puts its children at both ends of a line, and wraps where large text needs it. */
export function SplitRow({ className, ...props }: ViewProps) {
  return (
    <View
      className={clsx('flex-row flex-wrap items-center justify-between gap-x-3', className)}
      {...props}
    />
  );
}

interface ValueRowProps {
  label: string;
  detail?: string | null;
  value: string;
}

export function ValueRow({ label, detail, value }: ValueRowProps) {
  return (
    <View className="flex-row items-baseline justify-between gap-3">
      <Text className="shrink">
        {label}
        {detail ? <Text variant="caption"> · {detail}</Text> : null}
      </Text>
      <Text weight="medium" isTabular className="max-w-[60%] text-right">
        {value}
      </Text>
    </View>
  );
}
