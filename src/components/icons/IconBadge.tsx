import { StyleSheet, View } from 'react-native';
import { applyOpacity } from '../../theme';
import { type Tone, useToneColor } from '../AppText';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';

interface IconBadgeProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** An icon on a tinted, rounded square. */
export function IconBadge({ name, size = 36, tone = 'action' }: IconBadgeProps) {
  const backgroundColor = applyOpacity(useToneColor(tone), 0.14);
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={name} size={Math.round(size / 2)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
