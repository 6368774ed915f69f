import { formatCount, type Bundle } from '@vitrine/core';
import { View } from 'react-native';

import { BundleArt } from '@/components/market/bundle-art';
import { BundlePrice } from '@/components/market/bundle-price';
import { EstimateNote } from '@/components/skin/estimate-note';
import { Badge } from '@/components/ui/badge';
import { Countdown } from '@/components/ui/countdown';
import { EmptyState } from '@/components/ui/empty-state';
import { GiftIcon, HeartIcon } from '@/components/ui/icons';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useRouter } from '@/hooks/use-router';
import { useSkinData } from '@/hooks/use-skin-data';

function BundleCard({ bundle }: { bundle: Bundle }) {
  const { navigate } = useRouter();
  const { wishedSkinIds } = useSkinData();
  const wishedCount = bundle.items.filter(({ skinId }) => wishedSkinIds.has(skinId)).length;
  return (
    <Touchable
      onPress={() => navigate('BundleDetail', { bundleId: bundle.id })}
      className="overflow-hidden rounded-[20px] border border-rule bg-card"
    >
      <BundleArt bundle={bundle} />
      <View className="gap-0.5 p-[18px]">
        <SplitRow className="mb-1">
          <Text variant="label">Bundle · {formatCount(bundle.items.length, 'item')}</Text>
          <Countdown verb="Ends" endsAt={bundle.endsAt} />
        </SplitRow>
        <Text variant="title">{bundle.name}</Text>
        <BundlePrice bundle={bundle} />
      </View>
      {wishedCount > 0 && <Badge icon={HeartIcon} label={`${wishedCount} on wishlist`} />}
    </Touchable>
  );
}

export function BundleList() {
  const { bundles = [] } = useSkinData().markets;
  if (bundles.length === 0) {
    return (
      <EmptyState
        icon={GiftIcon}
        title="No bundles now"
        message="The next one shows here as soon as it goes on sale."
      />
    );
  }
  return (
    <>
      {bundles.map((bundle) => (
        <BundleCard key={bundle.id} bundle={bundle} />
      ))}
      <EstimateNote />
    </>
  );
}
