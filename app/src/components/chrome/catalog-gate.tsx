import { useQuery } from '@tanstack/react-query';
import type { CatalogIndex } from '@vitrine/core';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { WifiOffIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { useRuntime } from '@/hooks/use-runtime';
import { useSkinData } from '@/hooks/use-skin-data';

interface CatalogGateProps {
  skeleton: ReactNode;
  children(catalog: CatalogIndex): ReactNode;
}

/** Shows a skeleton, or a way to retry, until a first catalog is on the device. */
export function CatalogGate({ skeleton, children }: CatalogGateProps) {
  const { query, reloadCatalog } = useRuntime().catalog;
  const { isError } = useQuery({ ...query, enabled: false });
  const { catalog } = useSkinData();
  if (catalog) return children(catalog);
  return (
    <Screen>
      {isError ? (
        <EmptyState
          icon={WifiOffIcon}
          title="Could not load the skins"
          message="Vitrine needs a connection once to download them. After that they work offline."
        >
          <Button label="Retry" onPress={reloadCatalog} />
        </EmptyState>
      ) : (
        <Skeleton label="Loading skins">{skeleton}</Skeleton>
      )}
    </Screen>
  );
}
