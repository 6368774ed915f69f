import { formatCostLine, formatSelectionCost, type CostLines, type Skin } from '@vitrine/core';

import { Divider, Panel } from '@/components/ui/panel';
import { Section } from '@/components/ui/section';
import { SplitRow, ValueRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { PRICE_SOURCE_NOTES } from '@/constants/copy';
import { useSkinData } from '@/hooks/use-skin-data';

export function CostBreakdown({ skin, lines }: { skin: Skin; lines: CostLines }) {
  const hasLiveOffer = useSkinData().pricing.bestOffers.has(skin.id);
  const catalogNote = skin.priceSource && PRICE_SOURCE_NOTES[skin.priceSource];
  const sourceNote = hasLiveOffer ? 'This price is the one that Riot offers you now.' : catalogNote;
  return (
    <Section title="Cost of this selection">
      <Panel role="group" aria-label="Cost of this selection">
        {lines.map((line) => (
          <ValueRow
            key={line.purchaseId}
            label={line.label}
            detail={line.detail}
            value={formatCostLine(line)}
          />
        ))}
        <Divider />
        <SplitRow>
          <Text variant="label">Estimate</Text>
          <Text variant="title" isTabular className="shrink">
            {formatSelectionCost(lines)}
          </Text>
        </SplitRow>
      </Panel>
      {sourceNote !== null && !lines[0].isOwned && <Text variant="caption">{sourceNote}</Text>}
    </Section>
  );
}
