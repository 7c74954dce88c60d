import { Fragment, memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import { SVG_FONT_FAMILY } from '../../theme';
import type { Shape } from './geometry/types';

function renderShape(shape: Shape, id: string) {
  switch (shape.kind) {
    case 'path':
      return (
        <Path
          key={id}
          d={shape.d}
          fill={shape.fill ?? 'none'}
          opacity={shape.opacity}
          stroke={shape.stroke}
          strokeWidth={shape.strokeWidth}
          strokeDasharray={shape.strokeDasharray}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      );
    case 'gradient':
      return (
        <Fragment key={id}>
          <Defs>
            <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={shape.color} stopOpacity={0.3} />
              <Stop offset={1} stopColor={shape.color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={shape.d} fill={`url(#${id})`} />
        </Fragment>
      );
    case 'text':
      return (
        <Text
          key={id}
          x={shape.x}
          y={shape.y}
          fill={shape.fill}
          fontFamily={SVG_FONT_FAMILY}
          fontSize={shape.fontSize}
          textAnchor={shape.textAnchor}
        >
          {shape.text}
        </Text>
      );
  }
}

interface ShapeCanvasProps {
  shapes: readonly Shape[];
  width: number;
  height: number;
  /** Puts the origin at the centre instead of the top left corner. */
  isCentered?: boolean;
}

/** Draws `shapes` over its parent. It is out of the flow, so that the parent can shrink. */
export const ShapeCanvas = memo(function SvgShapes({
  shapes,
  width,
  height,
  isCentered,
}: ShapeCanvasProps) {
  const idPrefix = useId();
  const origin = isCentered ? `${-width / 2} ${-height / 2}` : '0 0';
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${origin} ${width} ${height}`}
      style={styles.canvas}
    >
      {shapes.map((shape, index) => renderShape(shape, `${idPrefix}${index}`))}
    </Svg>
  );
});

const styles = StyleSheet.create({ canvas: { position: 'absolute', top: 0, left: 0 } });
