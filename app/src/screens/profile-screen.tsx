import { CURRENCY_NAMES, formatAmount } from '@vitrine/core';
import { View } from 'react-native';

import { SignInCard } from '@/components/home/sign-in-card';
import { BattlePassCards } from '@/components/profile/battle-pass-cards';
import { HintCard } from '@/components/profile/hint-card';
import { ProfileSection } from '@/components/profile/profile-section';
import { RankCard } from '@/components/profile/rank-card';
import { SignOutButton } from '@/components/profile/sign-out-button';
import { GamepadIcon } from '@/components/ui/icons';
import { PageHeading } from '@/components/ui/page-heading';
import { Panel } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { ValueRow } from '@/components/ui/split-row';
import { useIsSignedIn } from '@/hooks/use-account';
import { useRuntime } from '@/hooks/use-runtime';
import { QUERY_KEYS } from '@/services/query-keys';

const BATTLE_PASS_DIRECTIONS = (
  <HintCard
    icon={GamepadIcon}
    title="Find the pass in the game"
    message="Choose Battlepass on the main menu. Daily and weekly missions give the most XP."
  />
);

export function ProfileScreen() {
  const { queryClient } = useRuntime();
  if (!useIsSignedIn()) {
    return (
      <Screen>
        <PageHeading overline="Guest" title="Profile" />
        <SignInCard />
        {BATTLE_PASS_DIRECTIONS}
      </Screen>
    );
  }
  return (
    <Screen
      onRefresh={() => queryClient.refetchQueries({ queryKey: QUERY_KEYS.players, type: 'active' })}
    >
      <PageHeading overline="Signed in" title="Profile" />
      <ProfileSection title="Rank" resource="rank">
        {(rank) => <RankCard rank={rank} />}
      </ProfileSection>
      <ProfileSection title="Balances" resource="wallet">
        {(wallet) => (
          <Panel role="group" aria-label="Balances">
            {(['premium', 'upgrade', 'accessory'] as const).map((currency) => (
              <ValueRow
                key={currency}
                label={CURRENCY_NAMES[currency]}
                value={formatAmount(wallet[currency])}
              />
            ))}
          </Panel>
        )}
      </ProfileSection>
      <View className="gap-3">
        <ProfileSection title="Battle pass" resource="battlePass">
          {(pass) => pass && <BattlePassCards pass={pass} />}
        </ProfileSection>
        {BATTLE_PASS_DIRECTIONS}
      </View>
      <SignOutButton />
    </Screen>
  );
}
