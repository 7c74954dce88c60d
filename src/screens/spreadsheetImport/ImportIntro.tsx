import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/icons/Icon';
import { IconBadge } from '../../components/icons/IconBadge';
import { ListRow, RowCard } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFormatter } from '../../context/formatter';
import { createThemedStyles } from '../../context/theme';
import {
  MAX_CELL_COUNT,
  MAX_COLUMN_COUNT,
  type SpreadsheetFileError,
} from '../../domain/spreadsheet/fileError';
import { SPACE } from '../../theme';
import { ExampleTable } from './ExampleTable';

const SOURCES = [
  { key: 'sheet', icon: 'table' },
  { key: 'trackers', icon: 'phone' },
  { key: 'devices', icon: 'lineChart' },
] as const;

function FileErrorCard({ error }: { error: SpreadsheetFileError }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const title = t('spreadsheet.fileErrorTitle');
  const message = t(`spreadsheet.fileErrors.${error.reason}`, {
    maxCellCount: formatNumber(MAX_CELL_COUNT),
    maxColumnCount: formatNumber(MAX_COLUMN_COUNT),
  });
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card role="alert" style={styles.errorCard}>
      <IconBadge name="alert" tone="danger" />
      <View style={styles.errorText}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText tone="normal">{message}</AppText>
      </View>
    </Card>
  );
}

export function ImportIntro({ fileError }: { fileError: SpreadsheetFileError | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      {fileError ? (
        <FileErrorCard error={fileError} />
      ) : (
        <View style={styles.headline}>
          <AppText role="heading" aria-level={2} variant="value">
            {t('spreadsheet.start.title')}
          </AppText>
          <AppText tone="normal">{t('spreadsheet.start.message')}</AppText>
        </View>
      )}
      <ExampleTable />
      <Section title={t('spreadsheet.start.sourcesTitle')}>
        <RowCard>
          {SOURCES.map(({ key, icon }) => (
            <View key={key} style={styles.sourceRow}>
              <ListRow
                leading={<IconBadge name={icon} />}
                title={t(`spreadsheet.start.sources.${key}.title`)}
                subtitle={t(`spreadsheet.start.sources.${key}.message`)}
              />
            </View>
          ))}
        </RowCard>
      </Section>
      <View style={styles.privacy}>
        <Icon name="shield" size={16} tone="quiet" />
        <AppText variant="caption" tone="quiet" style={styles.privacyText}>
          {t('spreadsheet.start.privacy')}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(palette => ({
  headline: { gap: SPACE.xs, paddingVertical: SPACE.sm },
  errorCard: { flexDirection: 'row', gap: SPACE.md, borderColor: palette.danger },
  errorText: { flex: 1, gap: 2 },
  sourceRow: { paddingVertical: SPACE.xs },
  privacy: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
}));
