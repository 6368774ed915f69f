import type { AlertSettings } from '@vitrine/core';
import { useStore } from 'zustand';

import { TimeRow } from '@/components/settings/time-row';
import { Divider, Panel } from '@/components/ui/panel';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useRuntime } from '@/hooks/use-runtime';

export function AlertSettingsPanel() {
  const store = useRuntime().stores.alertSettings;
  const { wishlistMatch, tierSummary, hasQuietHours, quietStart, quietEnd } = useStore(store);
  const changeSettings = (change: Partial<AlertSettings>) =>
    store.tryUpdateValue((settings) => ({ ...settings, ...change }));
  return (
    <Panel>
      <ToggleRow
        label="Wishlist matches"
        hint="In your store, Night Market or a bundle"
        isOn={wishlistMatch}
        onChange={(isOn) => changeSettings({ wishlistMatch: isOn })}
      />
      <Divider />
      <ToggleRow
        label="Tier summary"
        hint="The tiers in each day's store"
        isOn={tierSummary}
        onChange={(isOn) => changeSettings({ tierSummary: isOn })}
      />
      <Divider />
      <ToggleRow
        label="Quiet hours"
        hint="Notifications wait until they end"
        isOn={hasQuietHours}
        onChange={(isOn) => changeSettings({ hasQuietHours: isOn })}
      />
      {hasQuietHours && (
        <>
          <TimeRow
            label="Quiet from"
            time={quietStart}
            excludedTime={quietEnd}
            onChange={(time) => changeSettings({ quietStart: time })}
          />
          <TimeRow
            label="Quiet until"
            time={quietEnd}
            excludedTime={quietStart}
            onChange={(time) => changeSettings({ quietEnd: time })}
          />
        </>
      )}
    </Panel>
  );
}
