import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  countFilters,
  NO_FILTERS,
  type CatalogIndex,
  type Skin,
  type SortOrder,
} from '@vitrine/core';
import { useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { FilterSheet } from '@/components/search/filter-sheet';
import { NoMatches } from '@/components/search/no-matches';
import { RecentSkins } from '@/components/search/recent-skins';
import { SearchToolbar } from '@/components/search/search-toolbar';
import { SkinTile } from '@/components/skin/skin-tile';
import { SearchField } from '@/components/ui/search-field';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { getSkinSearch, useSkinResults } from '@/hooks/use-skin-results';

const getSkinId = (skin: Skin) => skin.id;

function renderSkin({ item }: { item: Skin }) {
  return (
    <View className="px-1 pb-4">
      <SkinTile skin={item} />
    </View>
  );
}

export function SkinSearch({ catalog }: { catalog: CatalogIndex }) {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [order, setOrder] = useState<SortOrder>('relevance');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const query = text.trim();
  const results = useSkinResults(catalog.skins, query, filters, order);
  const filterCount = countFilters(filters);
  const isBrowsing = query === '' && filterCount === 0;

  const listRef = useRef<FlashListRef<Skin>>(null);
  useScrollToTop(listRef);
  useLayoutEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query, filters, order]);

  const header = (
    <View className="gap-5 px-1 pb-3 pt-4">
      {isBrowsing && <RecentSkins catalog={catalog} />}
      {results.length > 0 && (
        <SplitRow>
          <Text role="heading" variant="label">
            {isBrowsing ? 'All skins' : 'Results'}
          </Text>
          <Text variant="caption">Estimate</Text>
        </SplitRow>
      )}
    </View>
  );

  return (
    <View className="flex-1 bg-paper">
      <View className="border-b border-rule px-5 pt-3.5">
        <SearchField
          label="Search skins"
          value={text}
          onChange={setText}
          onFocus={() => getSkinSearch(catalog.skins)}
        />
        <SearchToolbar
          resultCount={results.length}
          filterCount={filterCount}
          order={order}
          onOpenFilters={() => setIsFilterOpen(true)}
          onChangeOrder={setOrder}
        />
      </View>
      <FlashList
        ref={listRef}
        data={results}
        numColumns={2}
        drawDistance={120}
        keyExtractor={getSkinId}
        renderItem={renderSkin}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header}
        ListEmptyComponent={
          <NoMatches
            skins={catalog.skins}
            hasFilters={filterCount > 0}
            onClearFilters={() => setFilters(NO_FILTERS)}
            onSearch={setText}
          />
        }
      />
      {isFilterOpen && (
        <FilterSheet
          catalog={catalog}
          filters={filters}
          resultCount={results.length}
          onChange={setFilters}
          onClosed={() => setIsFilterOpen(false)}
        />
      )}
    </View>
  );
}
