import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, usePalette } from '../context/theme';
import type { OpenFailure } from '../context/useStoreConnection';
import { Button } from './controls/Button';
import { EmptyState } from './EmptyState';

interface StartupViewProps {
  /** `null` while the database is opening. */
  failure: OpenFailure | 'crashed' | null;
  onRetry(): void;
}

/** Fills the window when no screen can be shown. */
export function StartupView({ failure, onRetry }: StartupViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View role="main" style={styles.page}>
      {failure ? (
        <EmptyState
          icon={failure === 'inUse' ? 'shield' : 'alert'}
          title={t(`startup.${failure}.title`)}
          message={t(`startup.${failure}.message`)}
        >
          <Button label={t(`startup.${failure}.action`)} onPress={onRetry} />
        </EmptyState>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={palette.action} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: palette.page },
}));
