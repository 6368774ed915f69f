import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { BellOffIcon, TriangleAlertIcon, WifiOffIcon } from '@/components/ui/icons';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useIsOnline } from '@/hooks/use-connection';
import { useRouter } from '@/hooks/use-router';
import { useRuntime } from '@/hooks/use-runtime';

export function SignInCard() {
  const { navigate } = useRouter();
  const account = useAccount();
  const isOnline = useIsOnline();
  const failure = useStore(useRuntime().signInFailure);
  const hasExpired = account.status === 'signedOut' && account.expiredAt !== null;
  return (
    <Panel>
      <View className="gap-1 pb-1">
        <Text variant="title">See your daily store</Text>
        <Text color="graphite">
          Sign in on Riot’s own page to get your offers, balances and wishlist alerts. Vitrine never
          sees your password.
        </Text>
      </View>
      {hasExpired && (
        <Banner
          icon={BellOffIcon}
          title="Riot ended your session"
          message="Alerts have stopped until you sign in again."
        />
      )}
      {failure !== null && (
        <Banner icon={TriangleAlertIcon} title="Sign-in did not complete" message={failure} />
      )}
      {!isOnline && (
        <Banner icon={WifiOffIcon} title="Offline" message="Sign-in needs a connection." />
      )}
      <Button
        label={failure === null ? 'Sign in' : 'Retry'}
        disabled={!isOnline}
        onPress={() => navigate('SignIn')}
      />
    </Panel>
  );
}
