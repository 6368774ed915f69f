import { COLORS, type Offer } from '@vitrine/core';
import { View } from 'react-native';

import { describeRevealedCard, RevealedFace } from '@/components/market/revealed-face';
import { describeSealedCard, SealedFace } from '@/components/market/sealed-face';
import { OfferTile } from '@/components/skin/offer-tile';
import { useOfferLink } from '@/components/skin/use-offer-link';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

const COMMON_GLOW = { boxShadow: `0 0 20px ${COLORS.gold}99` };

/** A gold frame with a tab on its top edge. `className` sets what it covers. */
function CommonFrame({ className }: { className: string }) {
  return (
    <View
      style={COMMON_GLOW}
      className={`pointer-events-none absolute items-center border-2 border-gold ${className}`}
    >
      <View className="-mt-3 rounded-full bg-gold px-2.5 py-0.5">
        <Text variant="label" color="carbon" maxFontSizeMultiplier={1.2}>
          In both
        </Text>
      </View>
    </View>
  );
}

function ComparedCard({ offer }: { offer: Offer }) {
  const { isWished, openDetail } = useOfferLink(offer);
  if (!offer.revealed) {
    return (
      <View
        accessible
        role="img"
        aria-label={describeSealedCard(offer.tier)}
        className="min-h-[176px] grow"
      >
        <SealedFace tier={offer.tier} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={describeRevealedCard(offer, isWished)}
      disabled={!openDetail}
      onPress={() => openDetail?.()}
      className="grow"
    >
      <RevealedFace offer={offer} isWished={isWished} />
    </Touchable>
  );
}

export function ComparedOffer({ offer, isCommon }: { offer: Offer; isCommon: boolean }) {
  const isCard = offer.kind === 'discount';
  return (
    <>
      {isCard ? <ComparedCard offer={offer} /> : <OfferTile offer={offer} />}
      {isCommon && (
        <CommonFrame className={isCard ? 'inset-0 rounded-2xl' : 'aspect-[6/5] w-full'} />
      )}
    </>
  );
}
