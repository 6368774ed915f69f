import {
  compareStores,
  formatCount,
  formatPrice,
  resolveOffers,
  restoreOffers,
  type Offer,
  type SharedStore,
} from '@vitrine/core';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { SignInCard } from '@/components/home/sign-in-card';
import { describeSealedCard, SealedFace } from '@/components/market/sealed-face';
import { EstimateNote } from '@/components/skin/estimate-note';
import { OfferTile } from '@/components/skin/offer-tile';
import { Banner } from '@/components/ui/banner';
import { Countdown } from '@/components/ui/countdown';
import { Grid } from '@/components/ui/grid';
import { CheckIcon, InfoIcon } from '@/components/ui/icons';
import { PageHeading } from '@/components/ui/page-heading';
import { Text } from '@/components/ui/text';
import { useIsSignedIn } from '@/hooks/use-account';
import { useHistory } from '@/hooks/use-history';
import { useNightMarketCards } from '@/hooks/use-night-market-cards';
import { useSkinData } from '@/hooks/use-skin-data';
import { formatLongDate } from '@/services/format-date';

function ComparedOffer({ offer, isCommon }: { offer: Offer; isCommon: boolean }) {
  if (!offer.revealed) {
    return (
      <View
        accessible
        role="img"
        aria-label={describeSealedCard(offer.tier)}
        className="min-h-[140px] grow"
      >
        <SealedFace tier={offer.tier} />
      </View>
    );
  }
  return (
    <View className={clsx('-m-1 grow p-1', isCommon && 'bg-gold/50')}>
      <OfferTile
        offer={offer}
        note={
          offer.discountPercent === null
            ? null
            : `${offer.discountPercent}% off ${formatPrice(offer.originalPrice)}`
        }
        badge={isCommon ? { icon: CheckIcon, label: 'In both' } : undefined}
      />
    </View>
  );
}

/** The signed-in player's offers of the link's date and kind. */
function useOwnOffers({ kind, date }: SharedStore): Offer[] {
  const { catalog } = useSkinData();
  const isSignedIn = useIsSignedIn();
  const cards = useNightMarketCards();
  const savedDay = useHistory().days?.findLast((day) => day.date === date);
  if (kind === 'discount') return cards;
  return isSignedIn && savedDay ? restoreOffers(savedDay, catalog) : [];
}

export function StoreComparison({ store }: { store: SharedStore }) {
  const { catalog } = useSkinData();
  const isSignedIn = useIsSignedIn();
  const ownOffers = useOwnOffers(store);
  const { friendOffers, commonSkinIds } = compareStores(
    resolveOffers(store.offers, catalog),
    ownOffers,
  );
  const marketName = store.kind === 'daily' ? 'store' : 'Night Market';

  const renderCell = (side: string, offer: Offer | undefined, index: number) => (
    <View key={`${side}-${index}`} role="group" aria-label={side} className="grow">
      {offer && <ComparedOffer offer={offer} isCommon={commonSkinIds.has(offer.skinId)} />}
    </View>
  );
  const rowIndexes = [...Array(Math.max(friendOffers.length, ownOffers.length)).keys()];

  return (
    <>
      <PageHeading
        overline={formatLongDate(store.date)}
        title={`A friend's ${marketName}`}
        trailing={<Countdown verb="Ends" endsAt={store.expiresAt} />}
      />
      {ownOffers.length > 0 ? (
        <>
          <Text color="graphite" className="-mt-3">
            {commonSkinIds.size > 0
              ? `${formatCount(commonSkinIds.size, 'skin')} in common`
              : 'No skins in common'}
            {ownOffers.some((offer) => !offer.revealed) && ', not counting your sealed cards'}
          </Text>
          <Grid>
            <Text variant="label">Theirs</Text>
            <Text variant="label">Yours</Text>
            {rowIndexes.flatMap((index) => [
              renderCell('Theirs', friendOffers[index], index),
              renderCell('Yours', ownOffers[index], index),
            ])}
          </Grid>
        </>
      ) : (
        <>
          <Grid>{friendOffers.map((offer, index) => renderCell('Theirs', offer, index))}</Grid>
          {isSignedIn ? (
            <Banner
              icon={InfoIcon}
              title="Nothing to compare"
              message={`Vitrine has no ${marketName} of yours for this day.`}
            />
          ) : (
            <SignInCard />
          )}
        </>
      )}
      <EstimateNote />
    </>
  );
}
