import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme';
import { AppText, type Tone } from './AppText';
import { IconBadge } from './icons/IconBadge';
import type { IconName } from './icons/iconPaths';

interface EmptyStateProps {
  icon: IconName;
  iconTone?: Tone;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, iconTone, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconBadge name={icon} size={72} tone={iconTone} />
      <AppText role="heading" aria-level={2} variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText tone="normal" isCentered style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    gap: SPACE.sm,
    width: '100%',
    maxWidth: 360,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xxl,
  },
  title: { marginTop: SPACE.md },
  message: { maxWidth: '100%' },
  actions: { alignSelf: 'stretch', gap: SPACE.sm, marginTop: SPACE.lg },
});
