import { listLargestCollections, type Skin } from '@vitrine/core';
import { useMemo } from 'react';

import { SignInCard } from '@/components/home/sign-in-card';
import { SkinTile } from '@/components/skin/skin-tile';
import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { SearchIcon } from '@/components/ui/icons';
import { PageHeading } from '@/components/ui/page-heading';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useRouter } from '@/hooks/use-router';
import { useRuntime } from '@/hooks/use-runtime';
import { useSkinData } from '@/hooks/use-skin-data';

const FEATURED_WEAPON_TYPES = ['Vandal', 'Phantom', 'Operator', 'Sheriff'];

/** Picks one store skin from each of the largest collections, of different weapons where it can. */
function pickFeaturedSkins(skins: readonly Skin[]): Skin[] {
  const collections = listLargestCollections(skins);
  return FEATURED_WEAPON_TYPES.flatMap((weaponType, index) => {
    const candidates = skins.filter(
      (skin) => skin.collection === collections[index] && skin.availability === 'store',
    );
    return candidates.find((skin) => skin.weaponType === weaponType) ?? candidates[0] ?? [];
  });
}

export function GuestHome() {
  const { openTab } = useRouter();
  const { reloadCatalog } = useRuntime().catalog;
  const { catalog } = useSkinData();
  const featuredSkins = useMemo(() => pickFeaturedSkins(catalog?.skins ?? []), [catalog]);
  return (
    <Screen onRefresh={reloadCatalog}>
      <PageHeading overline="Browsing as a guest" title="Find your next skin" />
      <SignInCard />
      <Button
        variant="secondary"
        icon={SearchIcon}
        label="Search skins"
        onPress={() => openTab('Search')}
      />
      {featuredSkins.length > 0 && (
        <Section
          title="From the big collections"
          trailing={<Text variant="caption">Estimate</Text>}
        >
          <Grid>
            {featuredSkins.map((skin) => (
              <SkinTile key={skin.id} skin={skin} />
            ))}
          </Grid>
        </Section>
      )}
    </Screen>
  );
}
