import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import type { ColorName } from '@/constants/theme';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  size?: number;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  size = 22,
  color,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        props.disabled && 'opacity-30',
        className,
      )}
      {...props}
    >
      <Icon glyph={icon} size={size} color={color} />
    </Touchable>
  );
}
