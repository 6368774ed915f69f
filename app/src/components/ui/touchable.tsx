import { clsx } from 'clsx';
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform, Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress(): void;
}

/** On Android, `selectionAsync` is a raw vibration that ignores the system's haptics setting. */
function playTapHaptic(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : selectionAsync();
}

/** The base of every control: a pressed look and a haptic tick. */
export function Touchable({ className, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      className={clsx('active:[transform:scale(0.98)] active:opacity-80', className)}
      onPress={() => {
        void playTapHaptic();
        onPress();
      }}
      {...props}
    />
  );
}
