import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

interface CornerGlowProps {
  color: string;
  corner: 'topLeft' | 'topRight';
  opacity: number;
}

/** A radial gradient that fills its parent and fades out from one corner. */
export const CornerGlow = memo(function CornerGradient({
  color,
  corner,
  opacity,
}: CornerGlowProps) {
  const gradientId = useId();
  const centerX = corner === 'topLeft' ? '0%' : '100%';
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx={centerX} cy="0%" fx={centerX} fy="0%" r="100%">
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.5} stopColor={color} stopOpacity={opacity / 3} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
