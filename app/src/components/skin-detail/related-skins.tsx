import type { Skin } from '@vitrine/core';

import { SkinTile } from '@/components/skin/skin-tile';
import { Grid } from '@/components/ui/grid';
import { Section } from '@/components/ui/section';

const MAX_RELATED_COUNT = 8;

export function RelatedSkins({ skin, skins }: { skin: Skin; skins: Skin[] }) {
  const relatedSkins = skins
    .filter((other) => other.collectionId === skin.collectionId && other.id !== skin.id)
    .slice(0, MAX_RELATED_COUNT);
  if (relatedSkins.length === 0) return null;
  return (
    <Section title={`More from ${skin.collection ?? 'this collection'}`}>
      <Grid>
        {relatedSkins.map((related) => (
          <SkinTile key={related.id} skin={related} />
        ))}
      </Grid>
    </Section>
  );
}
