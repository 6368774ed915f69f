import { ITEM_TYPE_NAMES } from '@vitrine/core';

import { BalanceChips } from '@/components/home/balance-chips';
import { EstimateNote } from '@/components/skin/estimate-note';
import { OfferTile } from '@/components/skin/offer-tile';
import { Countdown } from '@/components/ui/countdown';
import { EmptyState } from '@/components/ui/empty-state';
import { Grid } from '@/components/ui/grid';
import { TagIcon } from '@/components/ui/icons';
import { PageHeading } from '@/components/ui/page-heading';
import { useResource } from '@/hooks/use-resource';

export function AccessoryMarket() {
  const market = useResource('accessories').data?.value;
  if (!market?.offers.length) {
    return (
      <EmptyState
        icon={TagIcon}
        title="No accessories now"
        message="This store changes every week. Look again in a few days."
      />
    );
  }
  return (
    <>
      <PageHeading
        overline="Weekly"
        title="Accessories"
        trailing={market.endsAt !== null && <Countdown verb="Resets" endsAt={market.endsAt} />}
      />
      <BalanceChips />
      <Grid>
        {market.offers.map((offer) => (
          <OfferTile key={offer.id} offer={offer} note={ITEM_TYPE_NAMES[offer.type]} />
        ))}
      </Grid>
      <EstimateNote />
    </>
  );
}
