import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import type { ColorName } from '@/constants/theme';

interface TextButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  color?: ColorName;
}

export function TextButton({
  label,
  icon,
  trailing,
  color = 'bronze',
  className,
  ...props
}: TextButtonProps) {
  return (
    <Touchable
      className={clsx(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      {icon && <Icon glyph={icon} size={17} color={color} />}
      <Text variant="caption" weight="medium" color={color} className="shrink">
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}
