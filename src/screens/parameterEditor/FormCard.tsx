import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SPACE } from '../../theme';

interface FormCardProps {
  footnote?: string | null;
  children: ReactNode;
}

export function FormCard({ footnote, children }: FormCardProps) {
  return (
    <Card style={styles.card}>
      {children}
      {footnote ? (
        <AppText variant="caption" tone="quiet">
          {footnote}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.lg } });
