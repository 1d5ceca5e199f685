import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';

import { Button } from '../../components/Button';
import { colors, radius, spacing } from '../../styles';

const MAX_SCALE = 6;
const BUTTON_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

interface ZoomableImageProps {
  /** `step` is 1 for the next photo and -1 for the previous one. */
  onSwipe?(step: number): void;
  children: ReactNode;
}

/** A drag pans the photo while it is zoomed, and otherwise swipes to another. */
export function ZoomableImage({ onSwipe, children }: ZoomableImageProps) {
  const { t } = useTranslation();
  const [isZoomed, setIsZoomed] = useState(false);
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());
  const size = useRef({ width: 0, height: 0 });
  const transform = useRef({ scale: 1, x: 0, y: 0 });
  const wasPinched = useRef(false);

  function applyTransform(requestedScale: number, x: number, y: number) {
    const nextScale = clampValue(requestedScale, 1, MAX_SCALE);
    const maxX = (size.current.width * (nextScale - 1)) / 2;
    const maxY = (size.current.height * (nextScale - 1)) / 2;
    transform.current = {
      scale: nextScale,
      x: clampValue(x, -maxX, maxX),
      y: clampValue(y, -maxY, maxY),
    };
    scale.setValue(nextScale);
    offset.setValue(transform.current);
    setIsZoomed(nextScale > 1);
  }

  const pinch = usePinchGesture({
    onUpdate({ scaleChange, focalX, focalY }) {
      wasPinched.current = true;
      const current = transform.current;
      const ratio =
        clampValue(current.scale * scaleChange, 1, MAX_SCALE) / current.scale;
      // Keeps the point between the fingers in place. Offsets are relative to the centre.
      const anchorX = focalX - size.current.width / 2;
      const anchorY = focalY - size.current.height / 2;
      applyTransform(
        current.scale * ratio,
        anchorX + (current.x - anchorX) * ratio,
        anchorY + (current.y - anchorY) * ratio,
      );
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onBegin() {
      wasPinched.current = false;
    },
    onUpdate({ changeX, changeY, translationX }) {
      const current = transform.current;
      if (current.scale > 1 || wasPinched.current) {
        applyTransform(current.scale, current.x + changeX, current.y + changeY);
      } else {
        offset.x.setValue(translationX);
      }
    },
    onDeactivate({ translationX }) {
      if (transform.current.scale === 1 && !wasPinched.current) {
        offset.x.setValue(0);
        if (Math.abs(translationX) > SWIPE_DISTANCE) {
          onSwipe?.(-Math.sign(translationX));
        }
      }
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan);

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.fill}
          onLayout={({ nativeEvent }) => (size.current = nativeEvent.layout)}
        >
          <Animated.View
            testID="zoomable-image"
            style={[
              styles.fill,
              { transform: [...offset.getTranslateTransform(), { scale }] },
            ]}
          >
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <Button
        variant="onBand"
        iconOnly
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={t(isZoomed ? 'photos.viewer.zoomOut' : 'photos.viewer.zoomIn')}
        onPress={() => applyTransform(isZoomed ? 1 : BUTTON_SCALE, 0, 0)}
        style={styles.zoomButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: {
    flex: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.photoBackground,
  },
  zoomButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
