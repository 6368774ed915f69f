import { findEntry, type Selection, type Skin, type WishlistEntry } from '@vitrine/core';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { FLOATING_SHADOW } from '@/constants/theme';
import { useRouter } from '@/hooks/use-router';
import { useSkinData } from '@/hooks/use-skin-data';
import { useWishlistActions } from '@/hooks/use-wishlist';
import { showToast } from '@/store/toast';

interface WishlistDockProps {
  skin: Skin;
  selection: Selection;
  /** The wishlist row that opened the screen. */
  editedEntry: WishlistEntry | undefined;
}

export function WishlistDock({ skin, selection, editedEntry }: WishlistDockProps) {
  const insets = useSafeAreaInsets();
  const { goBack } = useRouter();
  const { wishlist } = useSkinData();
  const { saveSelection } = useWishlistActions();
  const targetEntry = editedEntry ?? findEntry(wishlist, skin.id, selection);

  async function saveEntry() {
    if (!(await saveSelection(skin, selection, targetEntry))) return;
    if (editedEntry) goBack();
    else showToast({ message: targetEntry ? 'Wishlist updated' : 'Added to wishlist' });
  }

  return (
    <View className="bg-paper px-5 pt-2" style={{ paddingBottom: insets.bottom + 16 }}>
      <View className="rounded-full" style={FLOATING_SHADOW}>
        <Button label={targetEntry ? 'Update' : 'Add to wishlist'} onPress={saveEntry} />
      </View>
    </View>
  );
}
