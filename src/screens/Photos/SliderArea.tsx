import { type ReactNode, useState } from 'react';
import {
  type GestureResponderEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

const ACCESSIBILITY_STEP_PERCENT = 10;

interface SliderAreaProps {
  label: string;
  percent: number;
  onChange(percent: number): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Turns a tap or a drag across its width into a percentage. The children draw the value. */
export function SliderArea({
  label,
  percent,
  onChange,
  style,
  children,
}: SliderAreaProps) {
  const [width, setWidth] = useState(1);
  // Android reports locationX relative to the view under the finger, which a drag can leave.
  const [leftEdge, setLeftEdge] = useState(0);
  const changeValue = (value: number) =>
    onChange(Math.min(100, Math.max(0, value)));

  function startDrag({ nativeEvent }: GestureResponderEvent) {
    setLeftEdge(nativeEvent.pageX - nativeEvent.locationX);
    changeValue((nativeEvent.locationX / width) * 100);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        changeValue(
          percent +
            (nativeEvent.actionName === 'increment' ? 1 : -1) *
              ACCESSIBILITY_STEP_PERCENT,
        )
      }
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={({ nativeEvent }) =>
        changeValue(((nativeEvent.pageX - leftEdge) / width) * 100)
      }
      style={style}
    >
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
});
