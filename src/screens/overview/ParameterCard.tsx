import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadShadedSeries } from '../../actions/shadedSeries';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ColorDot } from '../../components/ColorDot';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/icons/Icon';
import { LoadFailure } from '../../components/QueryView';
import { ValueText } from '../../components/ValueText';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useLiveQuery } from '../../context/useLiveQuery';
import { isCountAggregation } from '../../domain/aggregation';
import { createCustomRangeParams, getElapsedRange } from '../../domain/periodSelection';
import { getShadeAggregation } from '../../domain/shading';
import { MIN_TOUCH_SIZE, SPACE } from '../../theme';
import type { CalendarPeriod, DayRange, Parameter } from '../../types';
import { PeriodCells, PERIOD_CELL_HEIGHT } from './PeriodCells';
import { YearHeatMap } from './YearHeatMap';

interface ParameterCardProps {
  parameter: Parameter;
  range: DayRange;
  /** `year` shows a heat map of days; the others show one cell per period. */
  view: CalendarPeriod;
}

/** Each card runs its own query, so the list reads only the parameters that it renders. */
export const ParameterCard = memo(function OverviewCard({
  parameter,
  range,
  view,
}: ParameterCardProps) {
  const navigation = useNavigation();
  const { formatSummary, formatAggregationName } = useFormatter();
  const { today, settings } = useCatalog();
  const { weekStart } = settings;
  const isYear = view === 'year';
  const period = isYear ? 'day' : view;
  const aggregation = getShadeAggregation(parameter);
  const {
    data: series,
    hasFailed,
    retry,
  } = useLiveQuery(
    useCallback(
      db => loadShadedSeries(db, parameter, range, period, weekStart),
      [parameter, period, range, weekStart],
    ),
  );

  function openDetail(): void {
    navigation.navigate('ParameterDetail', {
      parameterId: parameter.id,
      ...createCustomRangeParams(getElapsedRange(range, today)),
    });
  }

  const Body = isYear ? YearHeatMap : PeriodCells;
  return (
    <Card style={styles.card}>
      <Touchable label={null} onPress={openDetail} style={styles.header}>
        <ColorDot color={parameter.color} />
        <View style={styles.titles}>
          <AppText variant="bodyBold" style={styles.text}>
            {parameter.name}
          </AppText>
          {series && (
            <View style={[styles.summary, styles.text]}>
              {!isCountAggregation(parameter, aggregation) && (
                <AppText variant="caption" tone="quiet">
                  {formatAggregationName(parameter, aggregation)}
                </AppText>
              )}
              <View style={styles.text}>
                <ValueText
                  value={formatSummary(parameter, series.summary, aggregation)}
                  variant="bodyBold"
                />
              </View>
            </View>
          )}
        </View>
        <Icon name="chevronRight" size={16} tone="quiet" />
      </Touchable>
      <View style={isYear ? styles.heatMap : styles.cells}>
        {hasFailed ? <LoadFailure onRetry={retry} /> : series && <Body series={series} />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.sm, padding: SPACE.md, paddingTop: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACE.sm,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
  summary: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  cells: { minHeight: PERIOD_CELL_HEIGHT },
  heatMap: { minHeight: 140 },
});
