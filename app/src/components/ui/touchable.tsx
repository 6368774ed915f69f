import { clsx } from 'clsx';
import { selectionAsync } from 'expo-haptics';
import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress(): void;
}

/** The base of every control: a pressed look and a haptic tick. */
export function Touchable({ className, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      className={clsx('active:scale-[0.98] active:opacity-80', className)}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      {...props}
    />
  );
}
