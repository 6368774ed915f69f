import { formatCount, formatPrice, ITEM_TYPE_NAMES, type Bundle, type Offer } from '@vitrine/core';
import { View } from 'react-native';

import { BundleArt } from '@/components/market/bundle-art';
import { BundlePrice } from '@/components/market/bundle-price';
import { MarketPage } from '@/components/market/market-page';
import { EstimateNote } from '@/components/skin/estimate-note';
import { OfferTile } from '@/components/skin/offer-tile';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Countdown } from '@/components/ui/countdown';
import { EmptyState } from '@/components/ui/empty-state';
import { Grid } from '@/components/ui/grid';
import { GiftIcon, InfoIcon, SparkleIcon } from '@/components/ui/icons';
import { PageHeading } from '@/components/ui/page-heading';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useSkinData } from '@/hooks/use-skin-data';
import type { RootScreenProps } from '@/navigation/routes';

function describeItem({ type, price, priceInBundle }: Offer, bundle: Bundle): string {
  const typeName = ITEM_TYPE_NAMES[type];
  if (bundle.wholesaleOnly || priceInBundle === null || priceInBundle === price) return typeName;
  return `${typeName} · ${priceInBundle === 0 ? 'free' : formatPrice(priceInBundle)} in bundle`;
}

export function BundleDetailScreen({ route, navigation }: RootScreenProps<'BundleDetail'>) {
  const bundle = useSkinData().markets.bundles?.find(({ id }) => id === route.params.bundleId);
  if (!bundle) {
    return (
      <Screen>
        <EmptyState
          icon={GiftIcon}
          title="Not available now"
          message="This bundle has left the store, or you are signed out."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  const items = [...bundle.items].sort(
    (a, b) => Number(b.type === 'skin') - Number(a.type === 'skin'),
  );
  return (
    <MarketPage resource="bundles">
      <View className="overflow-hidden rounded-[20px]">
        <BundleArt bundle={bundle} />
      </View>
      <View className="gap-1">
        <PageHeading
          overline="Bundle"
          title={bundle.name}
          trailing={<Countdown verb="Ends" endsAt={bundle.endsAt} />}
        />
        <BundlePrice bundle={bundle} />
      </View>
      {bundle.wholesaleOnly && (
        <Banner
          icon={InfoIcon}
          title="Sold only as a whole"
          message="These items cannot be bought one by one."
        />
      )}
      {items.some(({ name }) => name === null) && (
        <Banner
          icon={SparkleIcon}
          title="Just released"
          message="Names and pictures follow as soon as the catalog has them."
        />
      )}
      <Section title={formatCount(bundle.items.length, 'item')}>
        <Grid>
          {items.map((item) => (
            <OfferTile
              key={item.id}
              offer={item}
              price={bundle.wholesaleOnly ? 'Bundle only' : undefined}
              note={describeItem(item, bundle)}
            />
          ))}
        </Grid>
      </Section>
      <EstimateNote />
    </MarketPage>
  );
}
