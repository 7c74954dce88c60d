import { useSyncExternalStore } from 'react';
import { refreshProStatus } from '../../src/actions/billing';
import { Button } from '../../src/components/controls/Button';
import { SegmentedField } from '../../src/components/controls/SegmentedControl';
import { ToggleRow } from '../../src/components/controls/Toggle';
import { RowCard } from '../../src/components/ListRow';
import { Section } from '../../src/components/Section';
import { MS_PER_DAY } from '../../src/domain/time';
import type { DevTools } from '../devTools';

const PURCHASE_RESULTS = [
  { value: 'success', label: 'Succeeds' },
  { value: 'cancel', label: 'Is cancelled' },
  { value: 'failure', label: 'Fails' },
] as const;

const DELAYS = [
  { value: 0, label: 'No delay' },
  { value: 2000, label: '2 s' },
  { value: 15_000, label: '15 s' },
];

export function BillingSection({ devTools }: { devTools: DevTools }) {
  const { subscribe, getState, updateState } = devTools.billing;
  const state = useSyncExternalStore(subscribe, getState);

  async function setSubscribed(isSubscribed: boolean): Promise<void> {
    await updateState({ isSubscribed });
    await refreshProStatus(await devTools.getContext());
  }

  function backdateLastCheck(): void {
    const proCheckedAt = devTools.services.clock.getNowMs() - 8 * MS_PER_DAY;
    devTools.loadSeed({ settings: { proCheckedAt } });
  }

  return (
    <Section title="Billing">
      <RowCard>
        <ToggleRow
          label="Subscribed"
          subtitle="Turn off for a lapse"
          isOn={state.isSubscribed}
          onChange={setSubscribed}
        />
        <ToggleRow
          label="Outage"
          subtitle="Every request to the store fails"
          isOn={state.hasOutage}
          onChange={hasOutage => updateState({ hasOutage })}
        />
      </RowCard>
      <SegmentedField
        label="A purchase"
        options={PURCHASE_RESULTS}
        value={state.purchaseResult}
        onChange={purchaseResult => updateState({ purchaseResult })}
      />
      <SegmentedField
        label="Response delay"
        options={DELAYS}
        value={state.delayMs}
        onChange={delayMs => updateState({ delayMs })}
      />
      <Button
        label="Backdate the last check by 8 days"
        variant="secondary"
        onPress={backdateLastCheck}
      />
    </Section>
  );
}
