import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** A control at the end of the title row. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <AppText role="heading" aria-level={2} variant="overline" tone="quiet" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: SPACE.xl },
  title: { flex: 1 },
});
