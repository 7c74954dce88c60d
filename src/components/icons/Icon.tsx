import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type Tone, useToneColor } from '../AppText';
import { ICON_PATHS, type IconName } from './iconPaths';

interface LineIconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

export const Icon = memo(function LineIcon({
  name,
  size = 20,
  tone = 'normal',
  color,
}: LineIconProps) {
  const toneColor = useToneColor(tone);
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={styles.icon}>
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={color ?? toneColor}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
