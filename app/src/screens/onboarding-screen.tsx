import { COLORS } from '@vitrine/core';
import { Image } from 'expo-image';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Glow } from '@/components/ui/glow';
import { Icon } from '@/components/ui/icon';
import { BellIcon, KeyRoundIcon, TagIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { UNOFFICIAL_NOTICE } from '@/constants/copy';
import { FILL } from '@/constants/theme';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useRuntime } from '@/hooks/use-runtime';

const FEATURES = [
  {
    icon: TagIcon,
    title: 'The whole price',
    text: 'VP and Radianite for the exact level and colour that you want.',
  },
  {
    icon: BellIcon,
    title: 'Your store, without the game',
    text: 'Get a notification when a wished skin is on offer.',
  },
  {
    icon: KeyRoundIcon,
    title: 'Your password stays with Riot',
    text: "To check while closed, Vitrine keeps Riot's sign-in cookies in this phone's secure storage. They go to Riot only, never to our server.",
  },
];

export function OnboardingScreen() {
  const insets = useSafeAreaInsets();
  const { hasConsented } = useRuntime().stores;
  const { request } = useNotificationPermission();
  const recordConsent = () => hasConsented.tryUpdateValue(() => true);

  return (
    <ScrollView
      style={FILL}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + 8 }}
    >
      <View className="grow justify-center bg-plinth" style={{ paddingTop: insets.top }}>
        <Glow color={COLORS.gold} origin="bottom" opacity={0.7} />
        <View className="items-center gap-3 px-5 py-8">
          <Image
            source={require('../../assets/splash-icon.png')}
            accessibilityLabel=""
            contentFit="contain"
            style={{ width: 148, height: 148, marginVertical: -12 }}
          />
          <Text variant="wordmark">Vitrine</Text>
          <Text role="heading" variant="display" className="text-center">
            Never miss your skin
          </Text>
        </View>
      </View>
      <View className="gap-4 px-5 pt-6">
        {FEATURES.map(({ icon, title, text }) => (
          <View key={title} className="flex-row gap-3.5">
            <Icon glyph={icon} size={22} color="bronze" />
            <View className="flex-1">
              <Text weight="semibold">{title}</Text>
              <Text variant="caption" color="graphite">
                {text}
              </Text>
            </View>
          </View>
        ))}
        <Text variant="caption" className="border-t border-rule pt-4">
          {UNOFFICIAL_NOTICE}
        </Text>
        <View>
          <Button
            label="Agree and turn on alerts"
            isBusy={request.isPending}
            onPress={() => request.mutate(undefined, { onSettled: recordConsent })}
          />
          <Button variant="plain" label="Agree, without notifications" onPress={recordConsent} />
        </View>
      </View>
    </ScrollView>
  );
}
