import {
  countFilters,
  formatCount,
  listLargestCollections,
  listWeaponTypes,
  NO_FILTERS,
  toggleItem,
  type CatalogIndex,
  type SkinFilters,
} from '@vitrine/core';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/search-field';
import { Section } from '@/components/ui/section';
import { Sheet, useCloseSheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { getSkinSearch } from '@/hooks/use-skin-results';

const MAX_SUGGESTION_COUNT = 6;

interface FilterSheetProps {
  catalog: CatalogIndex;
  filters: SkinFilters;
  resultCount: number;
  onChange(filters: SkinFilters): void;
  onClosed(): void;
}

interface FilterChipsProps extends Pick<FilterSheetProps, 'filters' | 'onChange'> {
  field: keyof SkinFilters;
  options: { id: string; name: string }[];
}

const toOption = (name: string) => ({ id: name, name });

function FilterChips({ filters, field, options, onChange }: FilterChipsProps) {
  const chosenIds = filters[field];
  return (
    <View className="flex-row flex-wrap gap-2">
      {options.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isChecked={chosenIds.includes(id)}
          onPress={() => onChange({ ...filters, [field]: toggleItem(chosenIds, id) })}
        />
      ))}
    </View>
  );
}

/** There are hundreds of collections, so they are found by name. */
function CollectionFilter({
  catalog: { skins },
  filters,
  onChange,
}: Omit<FilterSheetProps, 'resultCount' | 'onClosed'>) {
  const [text, setText] = useState('');
  const matches = useMemo(
    () =>
      text.trim() === ''
        ? listLargestCollections(skins)
        : getSkinSearch(skins)(text).flatMap((skin) => skin.collection ?? []),
    [skins, text],
  );
  const suggestions = [...new Set(matches)].slice(0, MAX_SUGGESTION_COUNT);
  const names = [...new Set([...suggestions, ...filters.collections])];
  return (
    <Section title="Collection">
      <SearchField label="Find a collection" value={text} onChange={setText} />
      {suggestions.length === 0 && <Text variant="caption">No collections match</Text>}
      <FilterChips
        field="collections"
        options={names.map(toOption)}
        filters={filters}
        onChange={onChange}
      />
    </Section>
  );
}

export function FilterSheet({
  catalog,
  filters,
  resultCount,
  onChange,
  onClosed,
}: FilterSheetProps) {
  const closeSheet = useCloseSheet();
  const weapons = useMemo(() => listWeaponTypes(catalog.skins).map(toOption), [catalog]);
  const actions = (
    <View className="shrink flex-row items-center gap-3 py-1">
      {countFilters(filters) > 0 && (
        <TextButton label="Reset" onPress={() => onChange(NO_FILTERS)} />
      )}
      <Button
        label={`Show ${formatCount(resultCount, 'skin')}`}
        onPress={closeSheet}
        className="shrink"
      />
    </View>
  );
  return (
    <Sheet title="Filter" isTall action={actions} onClosed={onClosed}>
      {/* First, so that the keyboard never covers its field. */}
      <CollectionFilter catalog={catalog} filters={filters} onChange={onChange} />
      <Section title="Tier">
        <FilterChips
          field="tierIds"
          options={catalog.tiers}
          filters={filters}
          onChange={onChange}
        />
      </Section>
      <Section title="Weapon">
        <FilterChips field="weaponTypes" options={weapons} filters={filters} onChange={onChange} />
      </Section>
    </Sheet>
  );
}
