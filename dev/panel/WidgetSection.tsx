import { useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { SegmentedControl } from '../../src/components/controls/SegmentedControl';
import { Section } from '../../src/components/Section';
import { PaletteProvider } from '../../src/context/theme';
import { MS_PER_DAY } from '../../src/domain/time';
import type { WidgetSize } from '../../src/screens/widgets/WidgetChart';
import { WidgetFrame, WidgetPreview } from '../../src/screens/widgets/WidgetPreview';
import type { DevTools } from '../devTools';
import { selectWidgetContent, type WidgetContent } from '../widgets/selectWidgetContent';

const SNAPSHOT_AGES = [
  { value: 0, label: 'Just written' },
  { value: MS_PER_DAY, label: 'A day old' },
  { value: 8 * MS_PER_DAY, label: '8 days old' },
];

function PlacedWidget({ content, size }: { content: WidgetContent; size: WidgetSize }) {
  if ('setup' in content) {
    return <WidgetPreview {...content} size={size} />;
  }
  return (
    <WidgetFrame size={size} description={content.message}>
      <View style={styles.placeholder}>
        <AppText variant="caption" tone="quiet" isCentered>
          {content.message}
        </AppText>
      </View>
    </WidgetFrame>
  );
}

export function WidgetSection({ devTools: { widgets } }: { devTools: DevTools }) {
  const state = useSyncExternalStore(widgets.subscribe, widgets.getState);
  const [ageMs, setAgeMs] = useState(0);
  const content = selectWidgetContent(state, (state.snapshot?.writtenAt ?? 0) + ageMs);
  const setups = state.snapshot?.setups ?? [];
  return (
    <Section title="Home screen">
      {setups.length > 0 && (
        <SegmentedControl
          label="Placed setup"
          options={setups.map(setup => ({ value: setup.id, label: setup.parameter }))}
          value={'setup' in content ? content.setup.id : null}
          onChange={widgets.selectSetup}
        />
      )}
      <PaletteProvider preference="system">
        <PlacedWidget content={content} size="small" />
        <PlacedWidget content={content} size="medium" />
      </PaletteProvider>
      <SegmentedControl
        label="Snapshot age"
        options={SNAPSHOT_AGES}
        value={ageMs}
        onChange={value => setAgeMs(value)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ placeholder: { flex: 1, justifyContent: 'center' } });
