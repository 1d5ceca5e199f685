import { use } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { ActivityContext } from './ActivityContext';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, and dimmed while pressed. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps) {
  const recordActivity = use(ActivityContext);
  return (
    <Pressable
      {...props}
      role={role}
      onPress={event => {
        recordActivity();
        onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
