import { formatCount, type Offer, type ShareRequest } from '@vitrine/core';
import { useState } from 'react';
import { View } from 'react-native';

import { ShareLinkActions } from '@/components/share/share-link-actions';
import { ItemArt } from '@/components/skin/item-art';
import { TierMark } from '@/components/skin/tier-mark';
import { Button } from '@/components/ui/button';
import { Sheet, useCloseSheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

interface ShareSheetProps extends Pick<ShareRequest, 'kind' | 'date'> {
  offers: Offer[];
  onClosed(): void;
}

function OfferStrip({ offers }: { offers: Offer[] }) {
  return (
    <View aria-hidden className="flex-row gap-1.5">
      {offers.map(({ id, revealed, imageUrl, tier }) =>
        revealed ? (
          <ItemArt key={id} imageUrl={imageUrl} tier={tier} className="h-16 flex-1 rounded-xl" />
        ) : (
          <View key={id} className="h-16 flex-1 items-center justify-center rounded-xl bg-charcoal">
            <TierMark tier={tier} size={12} />
          </View>
        ),
      )}
    </View>
  );
}

export function ShareSheet({ kind, date, offers, onClosed }: ShareSheetProps) {
  const closeSheet = useCloseSheet();
  const sealedCount = offers.filter((offer) => !offer.revealed).length;
  const [isConfirmed, setIsConfirmed] = useState(sealedCount === 0);
  return (
    <Sheet
      title={kind === 'daily' ? 'Share your store' : 'Share your Night Market'}
      onClosed={onClosed}
    >
      <OfferStrip offers={offers} />
      {isConfirmed ? (
        <ShareLinkActions
          request={{ kind, date, offerSkinIds: offers.map(({ skinId }) => skinId) }}
        />
      ) : (
        <>
          <Text color="graphite">
            You still have {formatCount(sealedCount, 'sealed card')}. Whoever opens the link sees
            every card. Yours stay sealed.
          </Text>
          <View className="gap-3">
            <Button label="Share anyway" onPress={() => setIsConfirmed(true)} />
            <Button variant="secondary" label="Open my cards first" onPress={closeSheet} />
          </View>
        </>
      )}
    </Sheet>
  );
}
