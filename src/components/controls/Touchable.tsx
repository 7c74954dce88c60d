import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** The accessible name; `null` when the visible text is the name. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: a role, a name and pressed feedback. */
export function Touchable({
  label,
  role = 'button',
  style,
  onPress,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label ?? undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
