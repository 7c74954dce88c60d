import type { DevTools } from '../devTools';
import { SampleDataSection } from './SampleDataSection';

export function DevPanel({ devTools }: { devTools: DevTools }) {
  return (
    <>
      <SampleDataSection devTools={devTools} />
    </>
  );
}
