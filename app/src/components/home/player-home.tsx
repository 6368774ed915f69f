import { View } from 'react-native';

import { BalanceChips } from '@/components/home/balance-chips';
import { MarketPage } from '@/components/market/market-page';
import { StoreHeading } from '@/components/market/store-heading';
import { ShareButton } from '@/components/share/share-button';
import { EstimateNote } from '@/components/skin/estimate-note';
import { OfferTile } from '@/components/skin/offer-tile';
import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { MoonIcon, StoreIcon } from '@/components/ui/icons';
import { useNightMarketCards } from '@/hooks/use-night-market-cards';
import { useRouter } from '@/hooks/use-router';
import { useSkinData } from '@/hooks/use-skin-data';

function MarketButton() {
  const { openMarket } = useRouter();
  const cards = useNightMarketCards();
  const sealedCount = cards.filter((card) => !card.revealed).length;
  if (cards.length === 0)
    return (
      <Button
        icon={StoreIcon}
        label="See bundles"
        onPress={() => openMarket('bundles')}
        className="shrink grow"
      />
    );
  const label = sealedCount > 0 ? `Night Market · ${sealedCount} sealed` : 'Night Market';
  return (
    <Button
      icon={MoonIcon}
      label={label}
      onPress={() => openMarket('nightMarket')}
      className="shrink grow"
    />
  );
}

export function PlayerHome() {
  const { daily } = useSkinData().markets;
  return (
    <MarketPage resource="daily">
      {daily && (
        <>
          <StoreHeading snapshot={daily} />
          <BalanceChips />
          <View role="group" aria-label="Daily offers">
            <Grid>
              {daily.offers.map((offer) => (
                <OfferTile key={offer.id} offer={offer} />
              ))}
            </Grid>
          </View>
          <View className="flex-row flex-wrap gap-2">
            <MarketButton />
            <ShareButton kind="daily" offers={daily.offers} />
          </View>
          <EstimateNote />
        </>
      )}
    </MarketPage>
  );
}
