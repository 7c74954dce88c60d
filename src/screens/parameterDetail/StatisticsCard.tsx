import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { ExtendedStatistics, ParameterDetail } from '../../actions/parameterDetail';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { estimateTextWidth } from '../../components/charts/geometry/labels';
import { LoadFailure } from '../../components/QueryView';
import { useMeasuredWidth } from '../../components/useMeasuredWidth';
import { ValueText } from '../../components/ValueText';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { createThemedStyles } from '../../context/theme';
import type { LiveQuery } from '../../context/useLiveQuery';
import { joinValue } from '../../i18n/valueFormat';
import { SPACE, TEXT_STYLES } from '../../theme';
import {
  listFurtherStatistics,
  listMainStatistics,
  type StatisticItem,
} from '../shared/statisticItems';

const MAX_COLUMN_COUNT = 3;
// `minCellWidth` is what the labels need at the default text size.
const GRID_STYLES = {
  main: { minCellWidth: 76, labelVariant: 'overline', valueVariant: 'heading' },
  further: { minCellWidth: 96, labelVariant: 'caption', valueVariant: 'bodyBold' },
} as const;

interface StatisticGridProps {
  items: readonly StatisticItem[];
  kind: keyof typeof GRID_STYLES;
}

/** Has fewer columns when its longest value needs the room. */
function StatisticGrid({ items, kind }: StatisticGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, measurementProps] = useMeasuredWidth();
  const { minCellWidth, labelVariant, valueVariant } = GRID_STYLES[kind];
  const valueWidths = items.map(({ value }) =>
    estimateTextWidth(value.text, TEXT_STYLES[valueVariant].fontSize),
  );
  const cellWidth = Math.max(minCellWidth, ...valueWidths) * useWindowDimensions().fontScale;
  const fittingCount = width === 0 ? MAX_COLUMN_COUNT : Math.floor(width / cellWidth);
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));
  return (
    <View {...measurementProps} style={styles.grid}>
      {items.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={t('common.labelledValue', { label, value: joinValue(value) })}
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <AppText variant={labelVariant} tone="quiet">
            {label}
          </AppText>
          <ValueText value={value} variant={valueVariant} />
        </View>
      ))}
    </View>
  );
}

interface StatisticsCardProps {
  detail: ParameterDetail;
  query: LiveQuery<ExtendedStatistics>;
}

export const StatisticsCard = memo(function PeriodStatistics({
  detail,
  query,
}: StatisticsCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const { today } = useCatalog();
  const furtherItems = listFurtherStatistics(detail, query.data, today, formatter);
  return (
    <Card role="region" aria-label={t('detail.statistics.label')}>
      <StatisticGrid kind="main" items={listMainStatistics(detail, formatter)} />
      {furtherItems.length > 0 && (
        <View style={styles.further}>
          {query.hasFailed ? (
            <LoadFailure onRetry={query.retry} />
          ) : (
            <StatisticGrid kind="further" items={furtherItems} />
          )}
        </View>
      )}
    </Card>
  );
});

const useStyles = createThemedStyles(palette => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md },
  cell: { paddingRight: SPACE.xs },
  further: {
    marginTop: SPACE.md,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
}));
