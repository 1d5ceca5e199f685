import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, and dimmed while pressed. */
export function Touchable({
  role = 'button',
  style,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
