import { listLargestCollections, type Skin } from '@vitrine/core';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchIcon } from '@/components/ui/icons';
import { TextButton } from '@/components/ui/text-button';

const SUGGESTION_COUNT = 4;

interface NoMatchesProps {
  skins: readonly Skin[];
  hasFilters: boolean;
  onClearFilters(): void;
  onSearch(query: string): void;
}

export function NoMatches({ skins, hasFilters, onClearFilters, onSearch }: NoMatchesProps) {
  const message = hasFilters
    ? 'Your filters may be hiding it.'
    : 'Try a weapon, or one of these collections.';
  return (
    <EmptyState icon={SearchIcon} title="No skins match" message={message}>
      {hasFilters ? (
        <Button label="Clear filters" onPress={onClearFilters} />
      ) : (
        <View className="flex-row flex-wrap justify-center gap-2">
          {listLargestCollections(skins)
            .slice(0, SUGGESTION_COUNT)
            .map((name) => (
              <TextButton
                key={name}
                label={name}
                color="carbon"
                onPress={() => onSearch(name)}
                className="rounded-full border border-rule bg-card px-4"
              />
            ))}
        </View>
      )}
    </EmptyState>
  );
}
