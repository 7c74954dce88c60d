import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { CornerGlow } from '../../components/CornerGlow';
import { ICON_PATHS } from '../../components/icons/iconPaths';
import { createThemedStyles, usePalette } from '../../context/theme';
import { applyOpacity, DARK_PALETTE, RADIUS, SPACE } from '../../theme';

const EMBLEM_SIZE = 76;
const NOTCH_ANGLES = Array.from({ length: 24 }, (_, index) => index * 15);
// The light palette's gold is darkened for text contrast and looks brown as a tint.
const TINT_COLOR = DARK_PALETTE.gold;

interface ProHeroProps {
  title: string;
  message: string;
  /** Completes the ring of notches and replaces the star with a check. */
  isActive?: boolean;
}

export function ProHero({ title, message, isActive }: ProHeroProps) {
  const styles = useStyles();
  const { gold } = usePalette();
  return (
    <View style={styles.hero}>
      <CornerGlow color={TINT_COLOR} corner="topRight" opacity={0.3} />
      <View style={styles.text}>
        <AppText role="heading" aria-level={2} variant="heading">
          {title}
        </AppText>
        <AppText variant="caption" tone="normal">
          {message}
        </AppText>
      </View>
      <View aria-hidden>
        <Svg width={EMBLEM_SIZE} height={EMBLEM_SIZE} viewBox="-38 -38 76 76">
          <Circle r={23} fill={TINT_COLOR} fillOpacity={0.18} />
          <G
            fill="none"
            stroke={gold}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            {NOTCH_ANGLES.map(angle => (
              <Path
                key={angle}
                d="M0 -30V-36"
                transform={`rotate(${angle})`}
                strokeOpacity={isActive ? 1 : 1 - angle / 400}
              />
            ))}
            <Path d={ICON_PATHS[isActive ? 'check' : 'star']} transform="translate(-12 -12)" />
          </G>
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: applyOpacity(TINT_COLOR, 0.35),
    backgroundColor: applyOpacity(TINT_COLOR, 0.05),
    overflow: 'hidden',
  },
  text: { flex: 1, gap: SPACE.xs },
}));
