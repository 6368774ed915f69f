import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Two columns, for a handful of tiles. Long lists use FlashList. */
export function Grid({ children }: { children: ReactNode }) {
  return (
    <View className="-mx-1 flex-row flex-wrap gap-y-4">
      {Children.map(children, (child) => (
        <View className="w-1/2 px-1">{child}</View>
      ))}
    </View>
  );
}
