import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { CloseIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { GUTTER, MOTION } from '@/constants/theme';
import { registerOpenSheet } from '@/store/open-sheets';

interface SheetProps {
  title: string;
  /** Called once the sheet has slid away. The parent then unmounts it. */
  onClosed(): void;
  /** Fills the screen instead of fitting the content. */
  isTall?: boolean;
  /** Replaces the close button in the header, which stays in view. */
  action?: ReactNode;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.4} />;
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-3xl bg-paper" />;
}

function Handle() {
  return <View className="mb-1 mt-2.5 h-1 w-9 self-center rounded-full bg-silver" />;
}

export function useCloseSheet(): () => void {
  return useBottomSheetModal().dismissAll;
}

/** Opens when mounted. */
export function Sheet({ title, onClosed, isTall, action, children }: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const closeSheet = useCloseSheet();

  useEffect(() => registerOpenSheet(), []);

  // A notification tap or a link can open another screen underneath.
  useEffect(() => navigation.addListener('blur', closeSheet), [navigation, closeSheet]);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={onClosed}
      snapPoints={isTall ? ['100%'] : undefined}
      enableDynamicSizing={!isTall}
      topInset={insets.top + 40}
      animationConfigs={MOTION}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      keyboardBehavior="extend"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView
        role="dialog"
        aria-modal
        aria-label={title}
        stickyHeaderIndices={[0]}
        keyboardShouldPersistTaps="handled"
      >
        <View className="bg-paper">
          <View className="min-h-14 flex-row items-center justify-between gap-3 px-5 pb-1">
            <Text role="heading" variant="title" className="shrink">
              {title}
            </Text>
            {action ?? (
              <IconButton icon={CloseIcon} label="Close" onPress={closeSheet} className="-mr-3" />
            )}
          </View>
        </View>
        <View className="gap-5 px-5 pt-1" style={{ paddingBottom: GUTTER + insets.bottom }}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
