import {
  compareStores,
  formatCount,
  resolveOffers,
  restoreOffers,
  type Offer,
  type SharedStore,
} from '@vitrine/core';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SignInCard } from '@/components/home/sign-in-card';
import { ComparedOffer } from '@/components/share/compared-offer';
import { EstimateNote } from '@/components/skin/estimate-note';
import { Banner } from '@/components/ui/banner';
import { Countdown } from '@/components/ui/countdown';
import { Grid } from '@/components/ui/grid';
import { InfoIcon } from '@/components/ui/icons';
import { PageHeading } from '@/components/ui/page-heading';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useIsSignedIn, usePlayerStores } from '@/hooks/use-account';
import { useNightMarketCards } from '@/hooks/use-night-market-cards';
import { useSkinData } from '@/hooks/use-skin-data';
import { formatLongDate } from '@/services/format-date';

/** The signed-in player's offers of the link's date and kind. */
function useOwnOffers({ kind, date }: SharedStore): Offer[] {
  const { catalog } = useSkinData();
  const isSignedIn = useIsSignedIn();
  const cards = useNightMarketCards();
  const savedDay = useStore(usePlayerStores().history)?.findLast((day) => day.date === date);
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
  const isDark = store.kind === 'discount';
  const marketName = isDark ? 'Night Market' : 'store';
  const textColor = isDark ? 'silver' : 'graphite';
  const rowIndexes = [...Array(Math.max(friendOffers.length, ownOffers.length)).keys()];

  const renderCell = (side: string, offer: Offer | undefined, index: number) => (
    <View key={`${side}-${index}`} role="group" aria-label={side} className="grow">
      {offer && <ComparedOffer offer={offer} isCommon={commonSkinIds.has(offer.skinId)} />}
    </View>
  );

  return (
    <Screen isDark={isDark}>
      <PageHeading
        isDark={isDark}
        overline={formatLongDate(store.date)}
        title={`A friend's ${marketName}`}
        trailing={<Countdown verb="Ends" endsAt={store.expiresAt} color={textColor} />}
      />
      {ownOffers.length > 0 ? (
        <>
          <Text color={textColor} className="-mt-3">
            {commonSkinIds.size > 0 ? formatCount(commonSkinIds.size, 'skin') : 'No skins'} in
            common
            {ownOffers.some((offer) => !offer.revealed) && ' with your open cards'}
          </Text>
          <Grid>
            <Text variant="label" color={textColor}>
              Theirs
            </Text>
            <Text variant="label" color={textColor}>
              Yours
            </Text>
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
      <EstimateNote isDark={isDark} />
    </Screen>
  );
}
