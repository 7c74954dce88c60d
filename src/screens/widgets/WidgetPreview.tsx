import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ColorDot } from '../../components/ColorDot';
import { usePalette } from '../../context/theme';
import { joinCaption, joinValue } from '../../i18n/valueFormat';
import { RADIUS, SPACE } from '../../theme';
import type { WidgetReading, WidgetSetup } from '../../types';
import { WidgetChart, type WidgetSize } from './WidgetChart';

// The layout matches ParameterWidgetView.swift and the widget_*.xml layouts. Like them it has a
// fixed frame, so its text does not scale; the label speaks the whole content.
const FIXED_TEXT = { allowFontScaling: false, numberOfLines: 1 };
const LINE_HEIGHT_RATIO = 1.2;
export const WIDGET_HEIGHT = 158;
export const MEDIUM_WIDGET_WIDTH = 364;

interface WidgetFrameProps {
  size: WidgetSize;
  description: string;
  glowColor?: string;
  children: ReactNode;
}

export function WidgetFrame({ size, description, glowColor, children }: WidgetFrameProps) {
  const { t } = useTranslation();
  const label = t(`widgets.previews.${size}`);
  return (
    <Card
      accessible
      role="img"
      aria-label={t('common.labelledValue', { label, value: description })}
      glowColor={glowColor}
      style={[styles.frame, styles[size]]}
    >
      {children}
    </Card>
  );
}

function ReadingText({ value, unit, fontSize, caption }: WidgetReading) {
  return (
    <View>
      <View style={styles.valueRow}>
        <AppText
          {...FIXED_TEXT}
          variant="heading"
          numberOfLines={2}
          style={[styles.shrink, { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}
        >
          {value}
        </AppText>
        <AppText {...FIXED_TEXT} variant="caption" tone="quiet" style={styles.unit}>
          {unit}
        </AppText>
      </View>
      <AppText {...FIXED_TEXT} variant="caption" tone="quiet">
        {caption}
      </AppText>
    </View>
  );
}

interface WidgetPreviewProps {
  setup: WidgetSetup;
  size: WidgetSize;
  /** When set, the preview shows the stale reading with this note. */
  staleNote?: string | null;
}

export function WidgetPreview({ setup, size, staleNote }: WidgetPreviewProps) {
  const color = usePalette().colorScheme === 'dark' ? setup.darkColor : setup.lightColor;
  const reading = staleNote ? setup.stale : setup.current;
  const valueText = joinValue({ text: reading.value, unit: reading.unit });
  const chart = <WidgetChart columns={setup.columns} color={color} size={size} />;
  return (
    <WidgetFrame
      size={size}
      description={joinCaption(setup.parameter, valueText, reading.caption, staleNote)}
      glowColor={color}
    >
      <View style={styles.summaryPane}>
        <View style={styles.header}>
          <ColorDot color={color} />
          <AppText {...FIXED_TEXT} variant="overline" tone="quiet" style={styles.shrink}>
            {setup.parameter}
          </AppText>
        </View>
        <View style={styles.body}>
          <ReadingText {...reading} />
          {staleNote ? (
            <AppText {...FIXED_TEXT} variant="micro" tone="quiet">
              {staleNote}
            </AppText>
          ) : (
            size === 'small' && chart
          )}
        </View>
      </View>
      {size === 'medium' && <View style={styles.chartPane}>{chart}</View>}
    </WidgetFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: SPACE.lg, height: WIDGET_HEIGHT, borderRadius: RADIUS.sheet },
  small: { width: WIDGET_HEIGHT },
  medium: { width: '100%', maxWidth: MEDIUM_WIDGET_WIDTH },
  summaryPane: { flex: 1, justifyContent: 'space-between' },
  chartPane: { flex: 1, justifyContent: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  body: { gap: SPACE.sm },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
  shrink: { flexShrink: 1 },
  // The unit is truncated first, so that a number never wraps.
  unit: { flex: 1 },
});
