import {
  BASE_SELECTION,
  itemizeCost,
  normalizeSelection,
  sumCost,
  type CatalogIndex,
  type Selection,
  type Skin,
} from '@vitrine/core';
import { useEffect, useState } from 'react';

import { BalanceCheck } from '@/components/skin-detail/balance-check';
import { CostBreakdown } from '@/components/skin-detail/cost-breakdown';
import { HeroLayout } from '@/components/skin-detail/hero-layout';
import { LevelPicker } from '@/components/skin-detail/level-picker';
import { RelatedSkins } from '@/components/skin-detail/related-skins';
import { SkinHeadline } from '@/components/skin-detail/skin-headline';
import { SkinHero } from '@/components/skin-detail/skin-hero';
import { SkinNotices } from '@/components/skin-detail/skin-notices';
import { VariantPicker } from '@/components/skin-detail/variant-picker';
import { WishlistDock } from '@/components/skin-detail/wishlist-dock';
import { Deferred } from '@/components/ui/deferred';
import { useRouter } from '@/hooks/use-router';
import { useRuntime } from '@/hooks/use-runtime';
import { useSkinData } from '@/hooks/use-skin-data';

const MAX_RECENT_COUNT = 10;

interface SkinDetailProps {
  catalog: CatalogIndex;
  skin: Skin;
  entryId: string | undefined;
}

export function SkinDetail({ catalog, skin, entryId }: SkinDetailProps) {
  const { recentSkinIds } = useRuntime().stores;
  const { pricing, wishlist } = useSkinData();
  const { navigate } = useRouter();
  const entries = wishlist.filter(({ skinId }) => skinId === skin.id);
  const editedEntry = entries.find(({ id }) => id === entryId);
  const [selection, setSelection] = useState(() =>
    normalizeSelection(skin, editedEntry ?? entries[0] ?? BASE_SELECTION),
  );
  const changeSelection = (change: Partial<Selection>) =>
    setSelection(normalizeSelection(skin, { ...selection, ...change }));

  useEffect(() => {
    void recentSkinIds.tryUpdateValue((ids) =>
      [...new Set([skin.id, ...ids])].slice(0, MAX_RECENT_COUNT),
    );
  }, [recentSkinIds, skin.id]);

  function openPlanner() {
    const { levelIndex, variantId } = selection;
    navigate('Planner', { skinId: skin.id, levelIndex, ...(variantId && { variantId }) });
  }

  const tier = catalog.findTier(skin);
  const lines = itemizeCost(skin, selection, pricing);
  return (
    <HeroLayout
      title={skin.name}
      hero={<SkinHero skin={skin} tier={tier} selection={selection} />}
      footer={<WishlistDock skin={skin} selection={selection} editedEntry={editedEntry} />}
    >
      <SkinHeadline skin={skin} tier={tier} lines={lines} />
      <SkinNotices skin={skin} />
      <LevelPicker
        skin={skin}
        levelIndex={selection.levelIndex}
        onChange={(levelIndex) => changeSelection({ levelIndex })}
      />
      {skin.variants.length > 0 && (
        <VariantPicker
          skin={skin}
          selection={selection}
          onChange={(variantId) => changeSelection({ variantId })}
        />
      )}
      <CostBreakdown skin={skin} lines={lines} />
      <Deferred>
        <BalanceCheck cost={sumCost(lines)} onPlan={openPlanner} />
        <RelatedSkins skin={skin} skins={catalog.skins} />
      </Deferred>
    </HeroLayout>
  );
}
