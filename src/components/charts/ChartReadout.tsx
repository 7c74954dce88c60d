import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, usePalette } from '../../context/theme';
import { joinCaption } from '../../i18n/valueFormat';
import { getReadableColor, MIN_TOUCH_SIZE, type Palette, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { ColorDot } from '../ColorDot';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../icons/Icon';
import type { ChartLayout, CursorStop, PlottedPoint } from './geometry/layout';
import { createBarPath, createDotsPath } from './geometry/paths';
import type { ChartSpec, Shape } from './geometry/types';
import { isBarMark } from './geometry/valueAxes';
import { ShapeCanvas } from './ShapeCanvas';

// Any number of entries can share a timestamp.
const MAX_VALUE_COUNT = 8;
const MIN_BAND_WIDTH = 8;

function formatPointValue({ series, point }: PlottedPoint): string {
  return series.scale.formatValue(point.value);
}

/** "13 Jan · 73.3 kg"; with several series, each value follows its name. */
export function describeStop(stop: CursorStop, { series, xAxis }: ChartSpec): string {
  const values = stop.points
    .slice(0, MAX_VALUE_COUNT)
    .map(point =>
      series.length > 1
        ? `${point.series.name} ${formatPointValue(point)}`
        : formatPointValue(point),
    );
  return joinCaption(
    xAxis.formatInterval(stop),
    ...values,
    stop.points.length > MAX_VALUE_COUNT && '…',
  );
}

function listCursorShapes(stop: CursorStop, layout: ChartLayout, palette: Palette): Shape[] {
  const top = layout.axes[0]?.top ?? 0;
  const { bottom } = layout.plotArea;
  if (isBarMark(layout.mark)) {
    const barWidth = Math.max(MIN_BAND_WIDTH, layout.getX(stop.end) - layout.getX(stop.start));
    const band = createBarPath({ x: stop.x, y: top, baseY: bottom, barWidth });
    return [{ kind: 'path', d: band, fill: palette.textStrong, opacity: 0.14 }];
  }
  const d = `M${stop.x},${top}V${bottom}`;
  return [
    { kind: 'path', d, stroke: palette.textQuiet, strokeWidth: 1, strokeDasharray: '2 4' },
    ...stop.points.slice(0, MAX_VALUE_COUNT).map((point): Shape => ({
      kind: 'path',
      d: createDotsPath([point], 5),
      fill: getReadableColor(point.series.color, palette),
      stroke: palette.card,
      strokeWidth: 2,
    })),
  ];
}

interface ChartReadoutProps {
  spec: ChartSpec;
  layout: ChartLayout;
  stop: CursorStop;
  onOpen?(): void;
}

/** Marks the selected points and shows their values. */
export function ChartReadout({ spec, layout, stop, onOpen }: ChartReadoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const onlySeries = spec.series.length === 1 ? spec.series[0] : undefined;
  const note = stop.points.find(({ point }) => point.note)?.point.note;
  const borderColor = onlySeries ? getReadableColor(onlySeries.color, palette) : palette.textQuiet;
  const box = (
    <View style={[styles.box, { borderColor }]}>
      <View style={styles.shrink}>
        <AppText variant="captionBold">
          {onlySeries ? describeStop(stop, spec) : spec.xAxis.formatInterval(stop)}
        </AppText>
        {!onlySeries &&
          stop.points.map(point => (
            <View key={point.series.id} style={styles.seriesRow}>
              <ColorDot color={point.series.color} />
              <AppText variant="caption" tone="normal" numberOfLines={1} style={styles.name}>
                {point.series.name}
              </AppText>
              <AppText variant="captionBold">{formatPointValue(point)}</AppText>
            </View>
          ))}
        {note ? (
          <AppText variant="caption" tone="normal" numberOfLines={2}>
            {note}
          </AppText>
        ) : null}
      </View>
      {onOpen && <Icon name="chevronRight" size={14} />}
    </View>
  );
  const isPointHigh = stop.points.every(({ y }) => y < layout.plotArea.bottom * 0.4);
  const verticalPosition = isPointHigh
    ? { bottom: layout.height - layout.plotArea.bottom }
    : styles.top;
  // Spacers in the ratio of the cursor's position keep the box over it and inside the chart.
  // A tall box moves to the far side instead, unless the pointer must be able to reach it.
  const cursorRatio = stop.x / layout.width;
  const leftRatio = onlySeries || onOpen ? cursorRatio : 1 - Math.round(cursorRatio);
  return (
    <>
      <View style={styles.cursorLayer}>
        <ShapeCanvas
          shapes={listCursorShapes(stop, layout, palette)}
          width={layout.width}
          height={layout.height}
        />
      </View>
      <View style={[styles.track, verticalPosition]}>
        <View style={[styles.inert, { flexGrow: leftRatio }]} />
        {onOpen ? (
          <Touchable
            label={t('chart.openInterval', { reading: describeStop(stop, spec) })}
            onPress={onOpen}
            style={styles.touchArea}
          >
            {box}
          </Touchable>
        ) : (
          <View style={[styles.touchArea, styles.inert]}>{box}</View>
        )}
        <View style={[styles.inert, { flexGrow: 1 - leftRatio }]} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(palette => ({
  cursorLayer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  top: { top: 0 },
  inert: { pointerEvents: 'none' },
  touchArea: { flexShrink: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, maxWidth: 280 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: SPACE.sm,
    borderWidth: 1,
    backgroundColor: palette.card,
  },
  shrink: { flexShrink: 1 },
  seriesRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1, marginRight: 'auto' },
}));
