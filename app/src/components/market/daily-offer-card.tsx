import {
  computeShortfall,
  formatCount,
  formatPrice,
  formatSelectionCost,
  getItemName,
  itemizeFullCost,
  type Offer,
} from '@vitrine/core';
import { View } from 'react-native';

import { ItemArt } from '@/components/skin/item-art';
import { TierMark } from '@/components/skin/tier-mark';
import { useOfferLink } from '@/components/skin/use-offer-link';
import { Badge } from '@/components/ui/badge';
import { Divider } from '@/components/ui/panel';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useResource } from '@/hooks/use-resource';
import { useSkinData } from '@/hooks/use-skin-data';
import { formatShortDate } from '@/services/format-date';

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <SplitRow>
      <Text variant="caption">{label}</Text>
      <Text variant="caption" weight="medium" color="carbon" className="shrink">
        {value}
      </Text>
    </SplitRow>
  );
}

export function DailyOfferCard({
  offer,
  lastSeenDate,
}: {
  offer: Offer;
  lastSeenDate: string | undefined;
}) {
  const { skin, badge, openDetail } = useOfferLink(offer);
  const { pricing } = useSkinData();
  const wallet = useResource('wallet').data?.value;
  const shortfall =
    wallet && offer.price !== null ? computeShortfall(offer.price, wallet.premium) : null;
  const features = skin?.levels.flatMap(({ feature }) => feature ?? []) ?? [];
  const colors = skin?.variants.map(({ name }) => name) ?? [];
  const details = skin
    ? [
        offer.tier?.name,
        formatCount(skin.levels.length, 'level'),
        skin.variants.length > 0 && formatCount(skin.variants.length, 'variant'),
      ]
    : [offer.tier?.name ?? 'Not in the catalog yet'];

  return (
    <Touchable
      disabled={!openDetail}
      onPress={() => openDetail?.()}
      className="overflow-hidden rounded-[20px] border border-rule bg-card"
    >
      <ItemArt imageUrl={offer.imageUrl} tier={offer.tier} className="aspect-[5/2]">
        {badge && <Badge {...badge} />}
      </ItemArt>
      <View className="gap-2 p-[18px]">
        <SplitRow>
          <Text variant="subtitle" className="shrink">
            {getItemName(offer)}
          </Text>
          <Text variant="subtitle" weight="medium" color="bronze">
            {formatPrice(offer.price)}
          </Text>
        </SplitRow>
        <View className="-mt-1 mb-1 flex-row items-center gap-1">
          <TierMark tier={offer.tier} />
          <Text variant="caption" className="shrink">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Divider />
        {features.length > 0 && <Fact label="Levels add" value={features.join(', ')} />}
        {colors.length > 0 && <Fact label="Variants" value={colors.join(', ')} />}
        {skin && (
          <Fact
            label="Fully upgraded"
            value={formatSelectionCost(itemizeFullCost(skin, pricing))}
          />
        )}
        {shortfall !== null && (
          <Fact
            label="Your balance"
            value={shortfall > 0 ? `${formatPrice(shortfall)} short` : 'Covers the skin'}
          />
        )}
        <Fact
          label="Last seen"
          value={lastSeenDate ? formatShortDate(lastSeenDate) : 'First time'}
        />
      </View>
    </Touchable>
  );
}
