import { View } from 'react-native';

import { DailyOfferCard } from '@/components/market/daily-offer-card';
import { StoreHeading } from '@/components/market/store-heading';
import { ShareButton } from '@/components/share/share-button';
import { EstimateNote } from '@/components/skin/estimate-note';
import { useHistory } from '@/hooks/use-history';
import { useSkinData } from '@/hooks/use-skin-data';

export function DailyMarket() {
  const { daily } = useSkinData().markets;
  const { appearances } = useHistory();
  if (!daily) return null;
  return (
    <>
      <StoreHeading snapshot={daily} />
      {daily.offers.map((offer) => (
        <DailyOfferCard
          key={offer.id}
          offer={offer}
          lastSeenDate={appearances.get(offer.skinId)?.findLast((date) => date < daily.date)}
        />
      ))}
      <View className="flex-row">
        <ShareButton kind="daily" offers={daily.offers} />
      </View>
      <EstimateNote />
    </>
  );
}
