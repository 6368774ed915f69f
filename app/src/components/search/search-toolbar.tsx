import { formatCount, type SortOrder } from '@vitrine/core';
import { useState } from 'react';
import { View } from 'react-native';

import { ArrowUpDownIcon, SlidersHorizontalIcon } from '@/components/ui/icons';
import { OptionSheet } from '@/components/ui/option-sheet';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';

const SORT_LABELS: Record<SortOrder, string> = {
  relevance: 'Best match',
  name: 'Name',
  priceAscending: 'Lowest price',
  priceDescending: 'Highest price',
};

interface SearchToolbarProps {
  resultCount: number;
  filterCount: number;
  order: SortOrder;
  onOpenFilters(): void;
  onChangeOrder(order: SortOrder): void;
}

export function SearchToolbar({
  resultCount,
  filterCount,
  order,
  onOpenFilters,
  onChangeOrder,
}: SearchToolbarProps) {
  const [isSortOpen, setIsSortOpen] = useState(false);
  const countBadge = filterCount > 0 && (
    <View className="min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-carbon px-1">
      <Text variant="footnote" weight="medium" color="card">
        {filterCount}
      </Text>
    </View>
  );
  return (
    <SplitRow>
      <TextButton
        label="Filter"
        aria-label={filterCount > 0 ? `Filter, ${filterCount} active` : 'Filter'}
        icon={SlidersHorizontalIcon}
        color="carbon"
        trailing={countBadge}
        onPress={onOpenFilters}
      />
      <Text variant="caption" aria-live="polite" isTabular>
        {formatCount(resultCount, 'skin')}
      </Text>
      <TextButton
        label={SORT_LABELS[order]}
        aria-label={`Sort: ${SORT_LABELS[order]}`}
        icon={ArrowUpDownIcon}
        color="carbon"
        onPress={() => setIsSortOpen(true)}
      />
      {isSortOpen && (
        <OptionSheet
          title="Sort by"
          options={Object.keys(SORT_LABELS) as SortOrder[]}
          value={order}
          getLabel={(option) => SORT_LABELS[option]}
          onChange={onChangeOrder}
          onClosed={() => setIsSortOpen(false)}
        />
      )}
    </SplitRow>
  );
}
