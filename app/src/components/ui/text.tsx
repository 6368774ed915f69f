import { COLORS } from '@vitrine/core';
import { clsx } from 'clsx';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
};

const VARIANTS = {
  display: {
    classes: 'text-[28px] leading-[34px] tracking-[-0.5px]',
    weight: 'semibold',
    color: 'carbon',
  },
  title: {
    classes: 'text-[20px] leading-[28px] tracking-[-0.3px]',
    weight: 'semibold',
    color: 'carbon',
  },
  subtitle: {
    classes: 'text-[17px] leading-[22px] tracking-[-0.2px]',
    weight: 'semibold',
    color: 'carbon',
  },
  body: { classes: 'text-[15px] leading-[22px]', weight: 'regular', color: 'carbon' },
  caption: { classes: 'text-[13px] leading-[18px]', weight: 'regular', color: 'pebble' },
  label: {
    classes: 'text-[11px] uppercase leading-[16px] tracking-[1.6px]',
    weight: 'medium',
    color: 'graphite',
  },
  footnote: { classes: 'text-[11px] leading-[14px]', weight: 'regular', color: 'pebble' },
  wordmark: {
    classes: 'text-[14px] uppercase leading-[20px] tracking-[4px]',
    weight: 'semibold',
    color: 'carbon',
  },
} as const;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: ColorName;
  /** For figures that change. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color,
  isTabular,
  className,
  ...props
}: TextProps) {
  const defaults = VARIANTS[variant];
  return (
    <NativeText
      className={clsx(defaults.classes, WEIGHT_CLASSES[weight ?? defaults.weight], className)}
      style={{
        color: COLORS[color ?? defaults.color],
        ...(isTabular && { fontVariant: ['tabular-nums'] }),
      }}
      maxFontSizeMultiplier={variant === 'display' ? 1.4 : 2}
      {...props}
    />
  );
}
