import { COLORS } from '@vitrine/core';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';

const VARIANTS = {
  primary: { classes: 'bg-carbon', color: 'card' },
  secondary: { classes: 'border border-rule bg-card', color: 'carbon' },
  plain: { classes: '', color: 'graphite' },
  destructive: { classes: 'bg-garnet', color: 'card' },
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const { classes, color } = VARIANTS[variant];
  return (
    <Touchable
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      className={clsx(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-full px-5 py-3',
        classes,
        disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={COLORS[color]} />}
      {icon && !isBusy && <Icon glyph={icon} size={17} color={color} />}
      <Text weight="medium" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
