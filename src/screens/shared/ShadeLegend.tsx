import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ShadedSeries } from '../../actions/shadedSeries';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/icons/Icon';
import { useFormatter } from '../../context/formatter';
import { usePalette } from '../../context/theme';
import {
  getShadeAggregation,
  type Shade,
  SHADE_LEVELS,
  UNIFORM_SHADE_LEVEL,
} from '../../domain/shading';
import { joinValue } from '../../i18n/valueFormat';
import { SPACE } from '../../theme';
import { getShadeColors, type ShadeIntensity } from '../../theme/shades';

interface ShadeLegendProps {
  series: ShadedSeries;
  intensity?: ShadeIntensity;
}

function LegendText({ children }: { children: string }) {
  return (
    <AppText variant="caption" tone="quiet" style={styles.text}>
      {children}
    </AppText>
  );
}

function ShadeScale({ series: { parameter, scale }, intensity }: ShadeLegendProps) {
  const { t } = useTranslation();
  const { formatSummary } = useFormatter();
  const palette = usePalette();

  function renderSwatch(shade: Shade) {
    const colors = getShadeColors(parameter.color, shade, palette, intensity);
    return (
      <View
        key={shade}
        style={[styles.swatch, shade === 'no' && styles.noSwatch, { backgroundColor: colors.fill }]}
      >
        {shade === 'no' && <Icon name="close" size={12} color={colors.text} />}
      </View>
    );
  }

  if (parameter.type === 'boolean') {
    return (
      <View aria-hidden style={styles.scale}>
        {renderSwatch(UNIFORM_SHADE_LEVEL)}
        <LegendText>{t('format.yes')}</LegendText>
        {renderSwatch('no')}
        <LegendText>{t('format.no')}</LegendText>
      </View>
    );
  }
  if (!scale) {
    return null;
  }
  const aggregation = getShadeAggregation(parameter);
  const lowest = formatSummary(parameter, scale.lowest, aggregation).text;
  const highest = joinValue(formatSummary(parameter, scale.highest, aggregation));
  return (
    <View
      accessible
      role="img"
      aria-label={t('calendar.scaleLabel', { lowest, highest })}
      style={styles.scale}
    >
      <LegendText>{lowest}</LegendText>
      {SHADE_LEVELS.map(renderSwatch)}
      <LegendText>{highest}</LegendText>
    </View>
  );
}

/** The number of logged days of `series`, and what its shades mean. */
export function ShadeLegend({ series, intensity }: ShadeLegendProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      <LegendText>{t('calendar.daysLogged', { count: series.loggedDayCount })}</LegendText>
      <ShadeScale series={series} intensity={intensity} />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
  scale: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 3, flexShrink: 1 },
  swatch: {
    width: 14,
    height: 14,
    borderRadius: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  noSwatch: { marginLeft: SPACE.sm },
  text: { flexShrink: 1, paddingHorizontal: 2 },
});
