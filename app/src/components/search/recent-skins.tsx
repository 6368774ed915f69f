import type { CatalogIndex } from '@vitrine/core';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { ItemArt } from '@/components/skin/item-art';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { Touchable } from '@/components/ui/touchable';
import { EDGE_TO_EDGE_ROW } from '@/constants/theme';
import { useRouter } from '@/hooks/use-router';
import { useRuntime } from '@/hooks/use-runtime';

export function RecentSkins({ catalog }: { catalog: CatalogIndex }) {
  const { recentSkinIds } = useRuntime().stores;
  const { openSkin } = useRouter();
  const skins = useStore(recentSkinIds).flatMap((id) => catalog.findSkin(id) ?? []);
  if (skins.length === 0) return null;

  const clearButton = (
    <TextButton
      label="Clear"
      aria-label="Clear recently viewed"
      onPress={() => recentSkinIds.tryUpdateValue(() => [])}
      className="-my-3.5"
    />
  );
  return (
    <Section title="Recently viewed" trailing={clearButton}>
      <ScrollView {...EDGE_TO_EDGE_ROW} role="group" aria-label="Recently viewed">
        {skins.map((skin) => (
          <Touchable
            key={skin.id}
            onPress={() => openSkin({ skinId: skin.id })}
            className="w-[124px] gap-1.5"
          >
            <ItemArt imageUrl={skin.imageUrl} tier={catalog.findTier(skin)} className="h-[84px]" />
            <Text variant="caption" weight="medium" color="carbon" numberOfLines={2}>
              {skin.name}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
}
