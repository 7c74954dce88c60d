import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../context/theme';
import type { LiveQuery } from '../context/useLiveQuery';
import { RADIUS, SPACE } from '../theme';
import { Card } from './Card';
import { Button } from './controls/Button';
import { EmptyState } from './EmptyState';

export function LoadingSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <View style={[styles.line, styles.shortLine]} />
      <View style={styles.line} />
      <View style={styles.line} />
    </Card>
  );
}

export function LoadFailure({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert"
      iconTone="danger"
      title={t('common.loadFailedTitle')}
      message={t('common.loadFailedMessage')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: LiveQuery<Data>;
  children(data: Data): ReactNode;
}

/** Renders the loading and failed states of a live query, and otherwise `children`. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.hasFailed) {
    return <LoadFailure onRetry={query.retry} />;
  }
  return query.data === undefined ? <LoadingSkeleton /> : children(query.data);
}

const useStyles = createThemedStyles(palette => ({
  skeleton: { gap: SPACE.lg, paddingVertical: SPACE.xl },
  line: { height: SPACE.md, borderRadius: RADIUS.pill, backgroundColor: palette.control },
  shortLine: { width: '40%' },
}));
