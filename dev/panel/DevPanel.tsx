import type { DevTools } from '../devTools';
import { BillingSection } from './BillingSection';
import { ReminderSection } from './ReminderSection';
import { SampleDataSection } from './SampleDataSection';
import { WidgetSection } from './WidgetSection';

export function DevPanel({ devTools }: { devTools: DevTools }) {
  return (
    <>
      <SampleDataSection devTools={devTools} />
      <BillingSection devTools={devTools} />
      <ReminderSection devTools={devTools} />
      <WidgetSection devTools={devTools} />
    </>
  );
}
