import {
  describeSelection,
  formatCount,
  formatPrice,
  itemizeCost,
  sumCost,
  toggleItem,
  type Selection,
  type Skin,
  type TopUpPlan,
} from '@vitrine/core';
import { useState } from 'react';
import { FlatList, KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlanSummary } from '@/components/planner/plan-summary';
import { TopUpOptions } from '@/components/planner/top-up-options';
import { Chip } from '@/components/ui/chip';
import { PageHeading } from '@/components/ui/page-heading';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { EDGE_TO_EDGE_ROW, FILL, TOP_BAR_HEIGHT } from '@/constants/theme';
import { useSkinData } from '@/hooks/use-skin-data';
import { useTopUpPlan } from '@/hooks/use-top-up-plan';

export interface PlanItem {
  id: string;
  skin: Skin;
  selection: Selection;
}

function describePlan({ shortfall, missingRadianite }: TopUpPlan): string {
  if (shortfall > 0) return `${formatPrice(shortfall)} short`;
  return missingRadianite > 0
    ? `${formatPrice(missingRadianite, 'upgrade')} short`
    : 'You have enough';
}

const describeItem = ({ skin, selection }: PlanItem) =>
  `${skin.name} · ${describeSelection(skin, selection)}`;

export function Planner({ items }: { items: PlanItem[] }) {
  const insets = useSafeAreaInsets();
  const { pricing } = useSkinData();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [buysRadianite, setBuysRadianite] = useState(false);
  const includedItems = items.filter(({ id }) => !excludedIds.includes(id));
  const cost = sumCost(
    includedItems.flatMap(({ skin, selection }) => itemizeCost(skin, selection, pricing)),
  );
  const plan = useTopUpPlan(cost, buysRadianite);

  function renderChip({ item }: { item: PlanItem }) {
    const isNameEnough =
      items.length > 1 && items.filter(({ skin }) => skin.name === item.skin.name).length === 1;
    return (
      <Chip
        label={isNameEnough ? item.skin.name : describeItem(item)}
        isChecked={!excludedIds.includes(item.id)}
        onPress={() => setExcludedIds(toggleItem(excludedIds, item.id))}
      />
    );
  }

  return (
    // iOS insets the scroll view itself. Edge-to-edge Android does not resize for the keyboard.
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      keyboardVerticalOffset={insets.top + TOP_BAR_HEIGHT}
      style={FILL}
    >
      <Screen>
        <PageHeading
          overline={`Planner · ${includedItems.length} of ${formatCount(items.length, 'skin')}`}
          title={includedItems.length > 0 ? describePlan(plan) : 'Tick a skin to plan'}
        />
        <PlanSummary
          cost={cost}
          plan={plan}
          buysRadianite={buysRadianite}
          onChangeBuysRadianite={setBuysRadianite}
        />
        <FlatList
          {...EDGE_TO_EDGE_ROW}
          data={items}
          initialNumToRender={4}
          windowSize={5}
          renderItem={renderChip}
        />
        {plan.shortfall > 0 && <TopUpOptions plan={plan} />}
        <Text variant="caption" className="text-center">
          Estimate · the price at checkout may differ.{'\n'}Vitrine sells nothing.
        </Text>
      </Screen>
    </KeyboardAvoidingView>
  );
}
