import { useSyncExternalStore } from 'react';
import { refreshProStatus } from '../../src/actions/billing';
import { Button } from '../../src/components/controls/Button';
import { Field } from '../../src/components/controls/Field';
import { SegmentedControl } from '../../src/components/controls/SegmentedControl';
import { Toggle } from '../../src/components/controls/Toggle';
import { ListRow, RowCard } from '../../src/components/ListRow';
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
        <ListRow
          title="Subscribed"
          subtitle="Turn off for a lapse"
          trailing={
            <Toggle label="Subscribed" isOn={state.isSubscribed} onChange={setSubscribed} />
          }
        />
        <ListRow
          title="Outage"
          subtitle="Every request to the store fails"
          trailing={
            <Toggle
              label="Outage"
              isOn={state.hasOutage}
              onChange={hasOutage => updateState({ hasOutage })}
            />
          }
        />
      </RowCard>
      <Field label="A purchase">
        <SegmentedControl
          label="A purchase"
          options={PURCHASE_RESULTS}
          value={state.purchaseResult}
          onChange={purchaseResult => updateState({ purchaseResult })}
        />
      </Field>
      <Field label="Response delay">
        <SegmentedControl
          label="Response delay"
          options={DELAYS}
          value={state.delayMs}
          onChange={delayMs => updateState({ delayMs })}
        />
      </Field>
      <Button
        label="Backdate the last check by 8 days"
        variant="secondary"
        onPress={backdateLastCheck}
      />
    </Section>
  );
}
