import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

export function Panel({ className, ...props }: ViewProps) {
  return (
    <View
      className={clsx('gap-3 rounded-[20px] border border-rule bg-card p-[18px]', className)}
      {...props}
    />
  );
}

export function Divider() {
  return <View className="h-px bg-rule" />;
}
