import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet, useCloseSheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

interface ConfirmSheetProps {
  /** Names the action, such as "Clear history". */
  label: string;
  message: string;
  onConfirm(): void;
  onClosed(): void;
}

export function ConfirmSheet({ label, message, onConfirm, onClosed }: ConfirmSheetProps) {
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={`${label}?`} onClosed={onClosed}>
      <Text color="graphite">{message}</Text>
      <View className="gap-3">
        <Button
          variant="destructive"
          label={label}
          onPress={() => {
            closeSheet();
            onConfirm();
          }}
        />
        <Button variant="secondary" label="Cancel" onPress={closeSheet} />
      </View>
    </Sheet>
  );
}
