import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  isDark?: boolean;
  /** The way on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, isDark, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-3 py-10">
      <View
        className={clsx(
          'mb-3 h-16 w-16 items-center justify-center rounded-full',
          isDark ? 'bg-charcoal' : 'bg-plinth',
        )}
      >
        <Icon glyph={icon} size={26} color={isDark ? 'gold' : 'bronze'} />
      </View>
      <Text
        role="heading"
        variant="title"
        color={isDark ? 'card' : 'carbon'}
        className="text-center"
      >
        {title}
      </Text>
      <Text color={isDark ? 'silver' : 'graphite'} className="max-w-[320px] text-center">
        {message}
      </Text>
      {children && <View className="mt-4 min-w-[180px] gap-3">{children}</View>}
    </View>
  );
}
