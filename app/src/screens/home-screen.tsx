import { GuestHome } from '@/components/home/guest-home';
import { PlayerHome } from '@/components/home/player-home';
import { useIsSignedIn } from '@/hooks/use-account';

export function HomeScreen() {
  return useIsSignedIn() ? <PlayerHome /> : <GuestHome />;
}
