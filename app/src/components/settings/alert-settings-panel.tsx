import type { AlertSettings } from '@vitrine/core';
import { useState } from 'react';
import { useStore } from 'zustand';

import { LinkRow } from '@/components/ui/link-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Divider, Panel } from '@/components/ui/panel';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useRuntime } from '@/hooks/use-runtime';

const WHOLE_HOURS = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);

interface TimeRowProps {
  label: string;
  time: string;
  /** The other end of the quiet hours: equal ends would make them empty. */
  excludedTime: string;
  onChange(time: string): void;
}

function TimeRow({ label, time, excludedTime, onChange }: TimeRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const options = WHOLE_HOURS.filter((option) => option !== excludedTime);
  return (
    <>
      <LinkRow label={label} value={time} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={time}
          onChange={onChange}
          onClosed={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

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
