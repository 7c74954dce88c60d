import { View } from 'react-native';
import { createThemedStyles } from '../../context/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Field } from './Field';
import { Touchable } from './Touchable';

// More segments need less padding to fit on one line at 320 points.
const MAX_PADDED_SEGMENTS = 5;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value | null;
  /** Needed inside a row, where Yoga would expand growing segments over all of it. */
  fitsContent?: boolean;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  fitsContent,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isCrowded = options.length > MAX_PADDED_SEGMENTS;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !fitsContent && styles.growingSegment]}
          >
            <View
              style={[
                styles.thumb,
                isCrowded && styles.narrowThumb,
                isSelected && styles.selectedThumb,
              ]}
            >
              <AppText variant="captionBold" tone={isSelected ? 'action' : 'quiet'} isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A `SegmentedControl` below its visible label. */
export function SegmentedField<Value extends string | number>({
  hint,
  ...controlProps
}: SegmentedControlProps<Value> & { hint?: string }) {
  return (
    <Field label={controlProps.label} hint={hint}>
      <SegmentedControl {...controlProps} />
    </Field>
  );
}

const useStyles = createThemedStyles(palette => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  segment: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: 3,
    borderRadius: RADIUS.control,
  },
  growingSegment: { flexGrow: 1 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control - 3,
  },
  narrowThumb: { paddingHorizontal: SPACE.xs / 2 },
  selectedThumb: { backgroundColor: palette.control },
}));
