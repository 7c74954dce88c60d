import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { loadParameterDetail, type ParameterDetail } from '../../actions/parameterDetail';
import { Button } from '../../components/controls/Button';
import { IconBadge } from '../../components/icons/IconBadge';
import { ListRow, RowCard } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { useCatalog } from '../../context/catalog';
import { useLiveQuery } from '../../context/useLiveQuery';
import type { ChartBucket } from '../../domain/chartBuckets';
import { canUseChartType } from '../../domain/entitlement';
import { TYPE_CAPABILITIES } from '../../domain/parameterTypes';
import type { SelectablePeriod } from '../../domain/periodSelection';
import type { SqlExecutor } from '../../services/sql';
import { SPACE } from '../../theme';
import type { ChartType, Parameter } from '../../types';
import { ChartCard } from './ChartCard';
import { GoalPanel } from './GoalPanel';
import { Headline } from './Headline';
import { ParameterLinks } from './ParameterLinks';
import { PeriodSwitcher } from './PeriodSwitcher';
import { StatisticsCard } from './StatisticsCard';
import { useExtendedStatistics } from './useExtendedStatistics';
import type { PeriodControls } from './usePeriodSelection';
import { WeekdayCard } from './WeekdayCard';

interface PeriodAnalysisProps {
  parameter: Parameter;
  periodControls: PeriodControls;
}

/** Everything on the screen except the entry list. */
export function PeriodAnalysis({ parameter, periodControls }: PeriodAnalysisProps) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { selection, selectPeriod, stepPeriod } = periodControls;
  const [chosenChartType, setChosenChartType] = useState<ChartType | null>(null);
  const [bucketsByPeriod, setBucketsByPeriod] = useState<
    Partial<Record<SelectablePeriod, ChartBucket>>
  >({});

  const allowedChartTypes = TYPE_CAPABILITIES[parameter.type].chartTypes.filter(type =>
    canUseChartType(type, catalog.isPro),
  );
  const chartType =
    allowedChartTypes.find(type => type === chosenChartType) ?? allowedChartTypes[0];
  const bucket = bucketsByPeriod[selection.period] ?? null;
  const query = useLiveQuery(
    useCallback(
      (db: SqlExecutor) =>
        loadParameterDetail(db, catalog, { parameter, selection, chartType, bucket }),
      [catalog, parameter, selection, chartType, bucket],
    ),
  );
  const statisticsQuery = useExtendedStatistics(parameter, selection.range, query.data);
  // The weekday chart is below the first screenful, so the main chart need not wait for it.
  const deferredDetail = useDeferredValue(query.data);

  function renderDetail(detail: ParameterDetail) {
    const { period, summary, lastLoggedDay } = detail;
    return (
      <>
        <Headline detail={detail} onStep={stepPeriod} />
        {summary === null && lastLoggedDay !== null && (
          <Button
            variant="secondary"
            icon="restore"
            label={t('detail.goToLatest')}
            onPress={() => selectPeriod(period === 'custom' ? 'month' : period, lastLoggedDay)}
          />
        )}
        {detail.chartType && (
          <>
            <ChartCard
              detail={detail}
              chartType={detail.chartType}
              onChangeChartType={setChosenChartType}
              onChangeBucket={newBucket =>
                setBucketsByPeriod({ ...bucketsByPeriod, [period]: newBucket })
              }
              onOpenPeriod={selectPeriod}
            />
            <StatisticsCard detail={detail} query={statisticsQuery} />
            <GoalPanel parameter={parameter} />
            {deferredDetail && <WeekdayCard detail={deferredDetail} />}
          </>
        )}
        <ParameterLinks parameter={parameter} />
      </>
    );
  }

  return (
    <View style={styles.column}>
      {parameter.archived && (
        <RowCard>
          <ListRow
            title={t('detail.archived')}
            subtitle={t('detail.archivedHint')}
            leading={<IconBadge name="archive" tone="quiet" />}
          />
        </RowCard>
      )}
      <PeriodSwitcher
        controls={periodControls}
        visibleRange={query.data?.range ?? { startDay: catalog.today, endDay: catalog.today }}
      />
      <QueryView query={query}>{renderDetail}</QueryView>
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACE.md } });
