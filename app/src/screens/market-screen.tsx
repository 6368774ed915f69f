import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import { AccessoryMarket } from '@/components/market/accessory-market';
import { BundleList } from '@/components/market/bundle-list';
import { DailyMarket } from '@/components/market/daily-market';
import { MarketPage } from '@/components/market/market-page';
import { NightMarket } from '@/components/market/night-market';
import { SectionTabs } from '@/components/market/section-tabs';
import type { TabRoutes } from '@/navigation/routes';

const SECTIONS = {
  daily: DailyMarket,
  nightMarket: NightMarket,
  bundles: BundleList,
  accessories: AccessoryMarket,
};

export function MarketScreen({
  route: { params },
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Market'>) {
  // A link can carry any text as `section`.
  const section = params && Object.hasOwn(SECTIONS, params.section) ? params.section : 'daily';
  const Content = SECTIONS[section];
  return (
    <>
      <SectionTabs
        activeSection={section}
        onChange={(chosen) => navigation.setParams({ section: chosen })}
      />
      <MarketPage key={section} resource={section}>
        <Content />
      </MarketPage>
    </>
  );
}
