import { COLORS } from '@vitrine/core';
import type { ComponentType } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TopBar } from '@/components/chrome/top-bar';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { CloseIcon, InfoIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { useSignIn } from '@/hooks/use-sign-in';
import type { RootScreenProps } from '@/navigation/routes';
import type { SignInViewProps } from '@/services/device-services';

interface SignInScreenProps extends RootScreenProps<'SignIn'> {
  SignInView: ComponentType<SignInViewProps>;
}

export function SignInScreen({ navigation, SignInView }: SignInScreenProps) {
  const insets = useSafeAreaInsets();
  const viewProps = useSignIn();
  return (
    <View className="flex-1 bg-paper" style={{ paddingBottom: insets.bottom }}>
      <TopBar
        title="Sign in with Riot"
        leading={<IconButton icon={CloseIcon} label="Close" onPress={navigation.goBack} />}
      />
      <View className="p-3">
        <Banner
          icon={InfoIcon}
          title="Tick “Stay signed in” to keep alerts coming"
          message="If Google refuses this window, use your Riot username instead."
        />
      </View>
      {viewProps ? (
        <SignInView {...viewProps} />
      ) : (
        <View className="flex-1 items-center justify-center gap-3">
          <ActivityIndicator aria-hidden color={COLORS.bronze} />
          <Text color="graphite">Signing you in…</Text>
        </View>
      )}
    </View>
  );
}
