import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChartData } from '../../actions/chartData';
import { AppText } from '../../components/AppText';
import { RingChart } from '../../components/charts/RingChart';
import { EmptyState } from '../../components/EmptyState';
import { TYPE_CAPABILITIES } from '../../domain/parameterTypes';
import { SPACE } from '../../theme';
import type { LegendPosition } from '../../types';

const PREVIEW_DIAMETER = 120;

function hasRing({ parameter }: ChartData): boolean {
  return TYPE_CAPABILITIES[parameter.type].chartTypes.includes('pie');
}

interface RingListProps {
  datasets: readonly ChartData[];
  legendPosition?: LegendPosition;
  isPreview?: boolean;
}

/** A ring for each parameter that can have one, and a note that names the others. */
export function RingList({ datasets, legendPosition, isPreview }: RingListProps) {
  const { t } = useTranslation();
  const omittedNames = datasets.filter(data => !hasRing(data)).map(data => data.parameter.name);
  const note = t('compare.notInPie', { names: omittedNames.join(', ') });
  if (!datasets.some(hasRing)) {
    return (
      <EmptyState
        icon="pieChart"
        iconTone="quiet"
        title={t('compare.noRingTitle')}
        message={note}
      />
    );
  }
  return (
    <View style={styles.list}>
      {datasets.filter(hasRing).map(({ parameter, valueCounts }) => (
        <View key={parameter.id} style={styles.ring}>
          {datasets.length > 1 && <AppText variant="bodyBold">{parameter.name}</AppText>}
          <RingChart
            parameter={parameter}
            valueCounts={valueCounts}
            legendPosition={legendPosition}
            maxDiameter={isPreview ? PREVIEW_DIAMETER : undefined}
            isStatic={isPreview}
          />
        </View>
      ))}
      {omittedNames.length > 0 && !isPreview && (
        <AppText variant="caption" tone="quiet" style={styles.note}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.lg, columnGap: SPACE.xxl },
  ring: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: SPACE.sm },
  note: { width: '100%' },
});
