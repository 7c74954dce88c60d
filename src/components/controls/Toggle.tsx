import { View } from 'react-native';
import { createThemedStyles } from '../../context/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme';
import { ListRow } from '../ListRow';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.touchArea}
    >
      <View style={[styles.track, isOn && styles.onTrack]}>
        <View style={[styles.thumb, isOn && styles.onThumb]} />
      </View>
    </Touchable>
  );
}

export function ToggleRow({ subtitle, ...toggleProps }: ToggleProps & { subtitle?: string }) {
  return (
    <ListRow title={toggleProps.label} subtitle={subtitle} trailing={<Toggle {...toggleProps} />} />
  );
}

const useStyles = createThemedStyles(palette => ({
  touchArea: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.pill },
  track: {
    justifyContent: 'center',
    width: 50,
    height: 30,
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: palette.textQuiet,
    backgroundColor: palette.control,
  },
  onTrack: {
    alignItems: 'flex-end',
    paddingHorizontal: 2,
    borderColor: palette.action,
    backgroundColor: palette.action,
  },
  thumb: { width: 18, height: 18, borderRadius: RADIUS.pill, backgroundColor: palette.textQuiet },
  onThumb: { width: 23, height: 23, backgroundColor: palette.onAction },
}));
