import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { HeartIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/screen';
import { useRouter } from '@/hooks/use-router';

export function EmptyWishlist() {
  const { openTab } = useRouter();
  return (
    <Screen>
      <EmptyState
        icon={HeartIcon}
        title="Search for skins to add"
        message="Pick a level and a colour to see what it really costs, and get told when it reaches your store."
      >
        <Button label="Find a skin" onPress={() => openTab('Search')} />
      </EmptyState>
    </Screen>
  );
}
