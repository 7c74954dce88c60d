import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette, useReadableColor } from '../../context/theme';
import { STARTER_COLORS } from '../shared/starters';

const CARD_SIZE = 112;
const BAR_HEIGHTS = [18, 30, 22, 38, 28];
const LINE_PATH = 'M14 88C26 88 28 72 40 73S54 86 66 79S82 58 96 60';

interface SketchCardProps {
  color: string;
  transform: string;
  children: ReactNode;
}

function SketchCard({ color, transform, children }: SketchCardProps) {
  const palette = usePalette();
  const frame = { width: CARD_SIZE, height: CARD_SIZE, rx: 16 };
  return (
    <G transform={transform}>
      <Rect {...frame} fill={palette.card} />
      <Rect {...frame} fill={color} fillOpacity={0.08} stroke={color} strokeOpacity={0.35} />
      <Circle cx={18} cy={19} r={4} fill={color} />
      <Rect x={27} y={16.5} width={34} height={5} rx={2.5} fill={palette.textQuiet} opacity={0.5} />
      <Rect x={14} y={32} width={46} height={11} rx={5.5} fill={palette.textNormal} opacity={0.8} />
      {children}
    </G>
  );
}

/** Three cards without figures, as a picture of a filled Dashboard. */
export function WelcomeArt() {
  const barColor = useReadableColor(STARTER_COLORS.steps);
  const ringColor = useReadableColor(STARTER_COLORS.water);
  const lineColor = useReadableColor(STARTER_COLORS.weight);
  const ring = { cx: 72, cy: 76, r: 18, fill: 'none', stroke: ringColor, strokeWidth: 8 };
  return (
    <Svg width={288} height={140} viewBox="0 0 320 156" aria-hidden>
      <SketchCard color={barColor} transform="translate(4 42) rotate(-9)">
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={height}
            x={14 + index * 17}
            y={98 - height}
            width={12}
            height={height}
            rx={3}
            fill={barColor}
            opacity={0.75}
          />
        ))}
      </SketchCard>
      <SketchCard color={ringColor} transform="translate(205 24) rotate(9)">
        <Circle {...ring} opacity={0.25} />
        <Circle {...ring} strokeDasharray="80 120" strokeLinecap="round" />
      </SketchCard>
      <SketchCard color={lineColor} transform="translate(96 4) scale(1.14)">
        <Path d={LINE_PATH} fill="none" stroke={lineColor} strokeWidth={3} strokeLinecap="round" />
        <Circle cx={96} cy={60} r={4.5} fill={lineColor} />
      </SketchCard>
    </Svg>
  );
}
