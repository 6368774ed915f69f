import Constants from 'expo-constants';
import { useState } from 'react';

import { PermissionBanner } from '@/components/alerts/permission-banner';
import { CurrencySheet } from '@/components/planner/currency-sheet';
import { AlertSettingsPanel } from '@/components/settings/alert-settings-panel';
import { AlertStatusPanel } from '@/components/settings/alert-status-panel';
import { StoragePanel } from '@/components/settings/storage-panel';
import { LinkRow } from '@/components/ui/link-row';
import { PageHeading } from '@/components/ui/page-heading';
import { Panel } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { UNOFFICIAL_NOTICE } from '@/constants/copy';
import { useCurrency } from '@/hooks/use-top-up-plan';

export function SettingsScreen() {
  const { currency, currencies } = useCurrency();
  const [isCurrencyOpen, setIsCurrencyOpen] = useState(false);
  return (
    <Screen>
      <PageHeading overline={`Version ${Constants.expoConfig?.version}`} title="Settings" />
      <Section title="Alerts">
        <PermissionBanner />
        <AlertSettingsPanel />
        <AlertStatusPanel />
      </Section>
      {currencies.length > 0 && (
        <Section title="Prices">
          <Panel>
            <LinkRow
              label="Currency"
              hint="For top-up estimates"
              value={currency}
              onPress={() => setIsCurrencyOpen(true)}
            />
          </Panel>
        </Section>
      )}
      <Section title="On this phone">
        <StoragePanel />
      </Section>
      <Section title="Unofficial app">
        <Text variant="caption">{UNOFFICIAL_NOTICE}</Text>
      </Section>
      {isCurrencyOpen && <CurrencySheet onClosed={() => setIsCurrencyOpen(false)} />}
    </Screen>
  );
}
