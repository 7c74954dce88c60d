import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ColorDot } from '../../components/ColorDot';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { createThemedStyles } from '../../context/theme';
import { getPresetColor } from '../../domain/colors';
import { SECONDS_PER_HOUR } from '../../domain/duration';
import { SPACE } from '../../theme';

const HEADERS = ['date', 'weight', 'sleep'] as const;
const EXAMPLE_ROWS = [
  { daysAgo: 3, weight: 72.9, sleepHours: 7.5 },
  { daysAgo: 2, weight: 72.6, sleepHours: 6.75 },
  { daysAgo: 1, weight: 72.5, sleepHours: 8.25 },
];

/** An illustration of the simplest file that can be imported. */
export function ExampleTable() {
  const { t } = useTranslation();
  const { today } = useCatalog();
  const { formatDay, formatNumber, formatQuantity } = useFormatter();
  const styles = useStyles();
  return (
    <Card
      accessible
      role="img"
      aria-label={t('spreadsheet.start.exampleLabel')}
      glowColor={getPresetColor(0)}
      style={styles.table}
    >
      <View style={styles.row}>
        {HEADERS.map((header, index) => (
          <View key={header} style={[styles.cell, index === 0 && styles.dateCell]}>
            {index > 0 && <ColorDot color={getPresetColor(index - 1)} />}
            <AppText allowFontScaling={false} variant="overline" tone="quiet" numberOfLines={1}>
              {t(`spreadsheet.start.exampleHeaders.${header}`)}
            </AppText>
          </View>
        ))}
      </View>
      {EXAMPLE_ROWS.map(({ daysAgo, weight, sleepHours }) => (
        <View key={daysAgo} style={[styles.row, styles.bodyRow]}>
          <View style={[styles.cell, styles.dateCell]}>
            <AppText allowFontScaling={false} tone="normal" numberOfLines={1}>
              {formatDay(today - daysAgo, 'dayMonthYear')}
            </AppText>
          </View>
          <View style={styles.cell}>
            <AppText allowFontScaling={false} variant="bodyBold">
              {formatNumber(weight)}
            </AppText>
          </View>
          <View style={styles.cell}>
            <AppText allowFontScaling={false} variant="bodyBold">
              {formatQuantity(sleepHours * SECONDS_PER_HOUR, true)}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(palette => ({
  table: { padding: 0 },
  row: { flexDirection: 'row' },
  bodyRow: { borderTopWidth: 1, borderColor: palette.hairline },
  cell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 40,
    paddingLeft: SPACE.md,
    borderLeftWidth: 1,
    borderColor: palette.hairline,
  },
  dateCell: { flex: 1.3, paddingLeft: SPACE.lg, borderLeftWidth: 0 },
}));
