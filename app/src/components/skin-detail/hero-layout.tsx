import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackBar } from '@/components/chrome/top-bar';
import { IconButton } from '@/components/ui/icon-button';
import { ChevronLeftIcon } from '@/components/ui/icons';
import { FILL } from '@/constants/theme';
import { useRouter } from '@/hooks/use-router';

/** On the smallest phones, the text below the hero reaches the back button at this offset. */
const BAR_SCROLL_OFFSET = 170;

interface HeroLayoutProps {
  title: string;
  hero: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A full-bleed hero under a round back button, which becomes a titled bar on scrolling. */
export function HeroLayout({ title, hero, footer, children }: HeroLayoutProps) {
  const insets = useSafeAreaInsets();
  const { goBack } = useRouter();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View className="flex-1 bg-paper">
      {isScrolled ? (
        <View className="absolute inset-x-0 top-0 z-10">
          <BackBar title={title} />
        </View>
      ) : (
        <View className="absolute left-3.5 z-10" style={{ top: insets.top + 12 }}>
          <IconButton icon={ChevronLeftIcon} label="Back" onPress={goBack} className="bg-card" />
        </View>
      )}
      <ScrollView
        style={FILL}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > BAR_SCROLL_OFFSET)
        }
      >
        {hero}
        <View className="gap-6 p-5">{children}</View>
      </ScrollView>
      {footer}
    </View>
  );
}
