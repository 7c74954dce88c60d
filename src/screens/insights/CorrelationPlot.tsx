import { sort } from 'd3-array';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createNumberAxis } from '../../components/charts/builders/axes';
import { createSeries } from '../../components/charts/builders/chartSpec';
import { createValueScale } from '../../components/charts/builders/valueScale';
import type { ChartSpec } from '../../components/charts/geometry/types';
import { SeriesChart } from '../../components/charts/SeriesChart';
import { useFormatter } from '../../context/formatter';
import { type CorrelationEvidence, listBinnedMeans } from '../../domain/insights/evidence';
import { joinCaption } from '../../i18n/valueFormat';
import { SPACE } from '../../theme';
import type { Parameter } from '../../types';

const PLOT_HEIGHT = 150;

interface CorrelationPlotProps {
  evidence: CorrelationEvidence;
  factor: Parameter;
  outcome: Parameter;
  summary: string;
}

export function CorrelationPlot({ evidence, factor, outcome, summary }: CorrelationPlotProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const spec = useMemo((): ChartSpec => {
    const { factorValues, outcomeValues } = evidence;
    const points = sort(
      factorValues.map((x, index) => ({ start: x, end: x, value: outcomeValues[index] ?? 0 })),
      ({ start }) => start,
    );
    const trend = listBinnedMeans(evidence).map(({ factorMean, outcomeMean }) => ({
      start: factorMean,
      end: factorMean,
      value: outcomeMean,
    }));
    return {
      mark: 'scatter',
      xAxis: createNumberAxis(
        factorValues,
        createValueScale(factor, factor.aggregation, formatter),
      ),
      series: [
        {
          ...createSeries(outcome, outcome.aggregation, points, formatter),
          color: factor.color,
          trend,
        },
      ],
    };
  }, [evidence, factor, formatter, outcome]);
  const formatAxisName = (parameter: Parameter) =>
    joinCaption(parameter.name, createValueScale(parameter, parameter.aggregation, formatter).unit);

  return (
    <View>
      <AppText variant="micro" tone="normal">
        {t('insights.correlation.verticalAxis', { name: formatAxisName(outcome) })}
      </AppText>
      <SeriesChart spec={spec} height={PLOT_HEIGHT} legendPosition="hidden" summary={summary} />
      <View style={styles.footer}>
        <AppText variant="micro" tone="quiet">
          {t('insights.correlation.lineKey')}
        </AppText>
        <AppText variant="micro" tone="normal" style={styles.horizontalAxis}>
          {t('insights.correlation.horizontalAxis', { name: formatAxisName(factor) })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: SPACE.md },
  horizontalAxis: { flex: 1, textAlign: 'right' },
});
