import { group } from 'd3-array';
import { useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { usePalette } from '../../context/theme';
import { DAYS_PER_WEEK } from '../../domain/calendar';
import { containsDay, getPeriodRange, splitRange } from '../../domain/periods';
import type { ShadedBucket } from '../../domain/shading';
import { getShadeColors } from '../../theme/shades';
import type { DayNumber, DayRange } from '../../types';
import { MAX_CELL_FONT_SCALE } from '../shared/BucketValue';

// In viewBox units. A square's stroke rounds its corners and widens it to 8.4.
const CELL_PITCH = 10;
const SQUARE_PATH = 'm2.8 2.8h4.4v4.4h-4.4z';
const SQUARE_STROKE_WIDTH = 4;
const CROSS_PATH = 'm3 3l4 4m0 -4l-4 4';
const SELECTION_PATH = 'm0.7 0.7h8.6v8.6h-8.6z';

interface HeatMapBlockProps {
  range: DayRange;
  columnCount: number;
  /** One per day; those outside `range` are ignored. */
  buckets: readonly ShadedBucket[];
  color: string;
  selectedDay: DayNumber | null;
  onSelectDay(day: DayNumber | null): void;
}

/** A column per week and a row per weekday, drawn as one path per shade. */
export function HeatMapBlock({
  range,
  columnCount,
  buckets,
  color,
  selectedDay,
  onSelectDay,
}: HeatMapBlockProps) {
  const palette = usePalette();
  const { formatDay } = useFormatter();
  const { today, settings } = useCatalog();
  const width = useRef(0);
  const firstDay = getPeriodRange(range.startDay, 'week', settings.weekStart).startDay;
  const visibleBuckets = buckets.filter(({ startDay }) => containsDay(range, startDay));
  const bucketsByShade = group(visibleBuckets, ({ shade, startDay }) =>
    shade === 'empty' && startDay > today ? 'future' : shade,
  );

  function getColumnIndex(day: DayNumber): number {
    return Math.floor((day - firstDay) / DAYS_PER_WEEK);
  }

  function createCellPath(day: DayNumber, shapePath: string): string {
    const rowIndex = (day - firstDay) % DAYS_PER_WEEK;
    return `M${getColumnIndex(day) * CELL_PITCH} ${rowIndex * CELL_PITCH}${shapePath}`;
  }

  function createPath(cells: readonly ShadedBucket[], shapePath: string): string {
    return cells.map(({ startDay }) => createCellPath(startDay, shapePath)).join('');
  }

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    const cellSize = width.current / columnCount;
    const columnIndex = Math.floor(nativeEvent.locationX / cellSize);
    const rowIndex = Math.floor(nativeEvent.locationY / cellSize);
    const day = firstDay + columnIndex * DAYS_PER_WEEK + rowIndex;
    onSelectDay(containsDay(range, day) && day !== selectedDay ? day : null);
  }

  const noBuckets = bucketsByShade.get('no');
  return (
    <View>
      <View style={styles.monthLabels}>
        {splitRange(range, 'month', settings.weekStart).map(({ startDay }) => (
          <AppText
            key={startDay}
            variant="micro"
            tone="quiet"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={[
              styles.monthLabel,
              { left: `${(100 * getColumnIndex(startDay)) / columnCount}%` },
            ]}
          >
            {formatDay(startDay, 'shortMonth')}
          </AppText>
        ))}
      </View>
      <View
        style={[styles.cells, { aspectRatio: columnCount / DAYS_PER_WEEK }]}
        onLayout={event => {
          width.current = event.nativeEvent.layout.width;
        }}
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectTouchedDay}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${columnCount * CELL_PITCH} ${DAYS_PER_WEEK * CELL_PITCH}`}
        >
          {[...bucketsByShade].map(([shade, cells]) => {
            const { fill } = getShadeColors(
              color,
              shade === 'future' ? 'empty' : shade,
              palette,
              'full',
            );
            return (
              <Path
                key={shade}
                d={createPath(cells, SQUARE_PATH)}
                fill={fill}
                stroke={fill}
                strokeWidth={SQUARE_STROKE_WIDTH}
                strokeLinejoin="round"
                opacity={shade === 'future' ? 0.5 : 1}
              />
            );
          })}
          {noBuckets && (
            <Path
              d={createPath(noBuckets, CROSS_PATH)}
              stroke={palette.textNormal}
              strokeLinecap="round"
            />
          )}
          {selectedDay !== null && containsDay(range, selectedDay) && (
            <Path
              d={createCellPath(selectedDay, SELECTION_PATH)}
              fill="none"
              stroke={palette.textStrong}
              strokeWidth={1.4}
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  monthLabels: { height: 18 },
  monthLabel: { position: 'absolute' },
  // Makes `locationX` and `locationY` relative to this view instead of an SVG path.
  cells: { pointerEvents: 'box-only' },
});
