import { useState } from 'react';
import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/controls/Button';
import { Section } from '../../src/components/Section';
import type { DevTools } from '../devTools';

export function SampleDataSection({ devTools }: { devTools: DevTools }) {
  const [isLoading, setIsLoading] = useState(false);

  function loadSampleHistory(): void {
    setIsLoading(true);
    devTools.loadSampleHistory().finally(() => setIsLoading(false));
  }

  return (
    <Section title="Data">
      <Button
        label="Load sample history"
        variant="secondary"
        isBusy={isLoading}
        onPress={loadSampleHistory}
      />
      <AppText variant="caption" tone="quiet">
        Replaces all data with a year of entries in eight parameters.
      </AppText>
    </Section>
  );
}
