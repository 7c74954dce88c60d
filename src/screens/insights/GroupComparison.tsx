import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createValueScale } from '../../components/charts/builders/valueScale';
import type { Shape } from '../../components/charts/geometry/types';
import { ShapeCanvas } from '../../components/charts/ShapeCanvas';
import { ColorDot } from '../../components/ColorDot';
import { ProgressBar } from '../../components/ProgressBar';
import { useMeasuredWidth } from '../../components/useMeasuredWidth';
import { ValueText } from '../../components/ValueText';
import { useFormatter } from '../../context/formatter';
import { usePalette, useReadableColor } from '../../context/theme';
import type { GroupEvidence } from '../../domain/insights/evidence';
import { SPACE } from '../../theme';
import type { Parameter } from '../../types';
import type { GroupText } from './findingText';
import { createHistogramLayout, HISTOGRAM_AXIS_HEIGHT, HISTOGRAM_HEIGHT } from './histogramShapes';

const GROUP_KEYS = ['withEvent', 'withoutEvent'] as const;

interface GroupComparisonProps {
  evidence: GroupEvidence;
  /** The parameter whose values the groups hold. */
  measure: Parameter;
  texts: Record<(typeof GROUP_KEYS)[number], GroupText>;
  color: string;
}

/** A histogram for each group of days, or a bar for each share of yes. */
export function GroupComparison({ evidence, measure, texts, color }: GroupComparisonProps) {
  const palette = usePalette();
  const formatter = useFormatter();
  const [width, measurementProps] = useMeasuredWidth();
  const colors = { withEvent: useReadableColor(color), withoutEvent: palette.textQuiet };
  const scale = createValueScale(measure, measure.aggregation, formatter);
  const layout =
    measure.type === 'boolean' ? null : createHistogramLayout(evidence, scale, width, palette);
  const renderShapes = (shapes: Shape[], height: number) => (
    <View style={{ height }}>
      {width > 0 && <ShapeCanvas shapes={shapes} width={width} height={height} />}
    </View>
  );

  return (
    <View {...measurementProps}>
      <View style={styles.groups}>
        {GROUP_KEYS.map(key => (
          <View key={key} style={styles.group}>
            <View style={styles.header}>
              <AppText variant="captionBold" tone="normal" style={styles.label}>
                {texts[key].label}
              </AppText>
              {layout && <ColorDot color={palette.textStrong} />}
              <ValueText value={texts[key].mean} />
            </View>
            {layout ? (
              renderShapes(layout.listGroupShapes(evidence[key], colors[key]), HISTOGRAM_HEIGHT)
            ) : (
              <ProgressBar
                label={texts[key].label}
                ratio={evidence[key].mean}
                color={colors[key]}
              />
            )}
          </View>
        ))}
      </View>
      {layout && renderShapes(layout.axisShapes, HISTOGRAM_AXIS_HEIGHT)}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACE.sm },
  group: { gap: SPACE.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
});
