import { Modal, Pressable, Text, View } from 'react-native';
import { useStore } from 'zustand';

import type { BrowserSystem } from './system-actions';

function DialogButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Pressable
      role="button"
      className="h-12 items-center justify-center border-t border-rule active:opacity-60"
      onPress={onPress}
    >
      <Text className="font-medium text-[15px] text-bronze">{label}</Text>
    </Pressable>
  );
}

export function SystemDialog({ system }: { system: BrowserSystem }) {
  const content = useStore(system.dialog);
  if (!content) return null;

  const closeDialog = () => system.dialog.setState(null);
  const runAction = () => {
    closeDialog();
    content.action.run();
  };

  return (
    <Modal transparent aria-label={content.title} onRequestClose={closeDialog}>
      <View className="flex-1 items-center justify-center bg-carbon/40 p-5">
        <View className="w-full max-w-[320px] rounded-[20px] bg-card">
          <View className="gap-2 p-5">
            <Text className="text-center font-semibold text-[17px] text-carbon">
              {content.title}
            </Text>
            <Text className="text-center font-regular text-[13px] leading-[18px] text-graphite">
              {content.body}
            </Text>
          </View>
          <DialogButton label={content.action.label} onPress={runAction} />
          <DialogButton label="Done" onPress={closeDialog} />
        </View>
      </View>
    </Modal>
  );
}
