import {
  AVAILABILITY_NAMES,
  describeOfferSource,
  describeSelection,
  formatSelectionCost,
  getSelectionMedia,
  type LiveOffer,
  type Skin,
} from '@vitrine/core';
import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { ItemArt } from '@/components/skin/item-art';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { TrashIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useRouter } from '@/hooks/use-router';
import { useSkinData } from '@/hooks/use-skin-data';
import type { PricedEntry } from '@/hooks/use-wishlist';
import { formatShortDate } from '@/services/format-date';

interface WishlistRowProps extends PricedEntry {
  matchDates: readonly string[];
  onRemove(): void;
}

function describeStatus(
  skin: Skin,
  offer: LiveOffer | undefined,
  matchDates: readonly string[],
): string {
  const lastDate = matchDates.at(-1);
  const count = matchDates.length === 1 ? 'once' : `${matchDates.length} times`;
  if (offer) return `In ${describeOfferSource(offer)}${lastDate ? ` · seen ${count}` : ''}`;
  if (lastDate) return `Seen ${count} · ${formatShortDate(lastDate)}`;
  if (skin.availability === 'store') return 'Not seen yet';
  return `${AVAILABILITY_NAMES[skin.availability]} · never in the daily store`;
}

function renderDeleteAction() {
  return (
    <View aria-hidden className="w-28 items-center justify-center gap-1 bg-garnet">
      <Icon glyph={TrashIcon} color="card" />
      <Text variant="caption" color="card">
        Delete
      </Text>
    </View>
  );
}

export function WishlistRow({ entry, skin, lines, matchDates, onRemove }: WishlistRowProps) {
  const { catalog, pricing } = useSkinData();
  const { openSkin } = useRouter();
  // The finger stays on the row as it slides, so its release must not count as a tap.
  const isSwipingRef = useRef(false);
  const offer = pricing.bestOffers.get(skin.id);
  const selection = describeSelection(skin, entry);
  const cost = formatSelectionCost(lines);
  const status = lines[0].isOwned ? 'You own this skin' : describeStatus(skin, offer, matchDates);

  return (
    <Swipeable
      renderRightActions={renderDeleteAction}
      rightThreshold={72}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableOpen={onRemove}
    >
      <View className="bg-paper px-5 py-2">
        <Touchable
          aria-label={[skin.name, selection, cost, status].join(', ')}
          onPress={() => {
            if (!isSwipingRef.current) openSkin({ skinId: skin.id, entryId: entry.id });
          }}
          className="flex-row items-center gap-4"
        >
          <ItemArt
            imageUrl={getSelectionMedia(skin, entry).imageUrl}
            tier={catalog?.findTier(skin) ?? null}
            className="h-24 w-[35%] rounded-[20px]"
          />
          <View className="flex-1 gap-0.5">
            <Text variant="subtitle" className="pr-7">
              {skin.name}
            </Text>
            <Text variant="caption">{selection}</Text>
            <Text weight="medium">{cost}</Text>
            <Text
              variant="caption"
              weight={offer ? 'semibold' : 'regular'}
              color={offer ? 'bronze' : 'pebble'}
            >
              {status}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon={TrashIcon}
          size={16}
          color="pebble"
          label={`Delete ${skin.name}, ${selection}`}
          onPress={onRemove}
          className="absolute right-1.5 top-0.5"
        />
      </View>
    </Swipeable>
  );
}
