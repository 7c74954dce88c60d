import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { useFormatter } from '../../../context/formatter';
import type { GoalProgress } from '../../../domain/goals';
import { useOutcomeColor } from './useOutcomeColor';

const SIZE = 76;
const STROKE_WIDTH = 7;
const CENTER = SIZE / 2;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

interface GoalRingProps {
  progress: GoalProgress;
  parameterColor: string;
}

export function GoalRing({ progress, parameterColor }: GoalRingProps) {
  const color = useOutcomeColor(progress.outcome, parameterColor);
  const result = useFormatter().formatGoalResult(progress);
  const ring = { cx: CENTER, cy: CENTER, r: RING_RADIUS, stroke: color, strokeWidth: STROKE_WIDTH };
  return (
    <View style={styles.frame}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...ring} fill="none" strokeOpacity={0.18} />
          {progress.ratio > 0 && (
            <Circle
              {...ring}
              fill="none"
              strokeLinecap="round"
              strokeDasharray={[progress.ratio * CIRCUMFERENCE, CIRCUMFERENCE]}
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
          )}
        </Svg>
      </View>
      <AppText
        variant={result.length > 5 ? 'micro' : 'subheading'}
        tone={progress.outcome === 'met' ? 'gold' : 'strong'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {result}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', width: SIZE, height: SIZE },
});
