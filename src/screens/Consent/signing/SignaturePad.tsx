import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { strokeAdded } from '../../../store/signingSlice';
import {
  MAX_SIGNATURE_POINT_COUNT,
  SIGNATURE_CANVAS,
  type SignatureStroke,
} from '../../../utils/signature';
import { SignatureCanvas } from '../SignatureCanvas';

const MAX_PAD_WIDTH = 520;
/** The pad takes at most this fraction of the window's height, leaving space to scroll by. */
const MAX_HEIGHT_RATIO = 0.7;
/** Closer samples, in canvas units, are finger jitter. */
const MIN_POINT_DISTANCE = 4;

function clampCoordinate(value: number, maximum: number): number {
  return Math.round(Math.min(Math.max(value, 0), maximum));
}

export function SignaturePad({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const strokes = useAppSelector(state => state.signing.strokes);
  const { height: windowHeight } = useWindowDimensions();
  const padWidth = useRef(MAX_PAD_WIDTH);
  // Several gesture events may arrive between renders, so the ref is the source and the state its copy.
  const activeStroke = useRef<SignatureStroke>([]);
  const [visibleStroke, setVisibleStroke] = useState<SignatureStroke>([]);

  function addPoint(event: { x: number; y: number }) {
    const scale = SIGNATURE_CANVAS.width / padWidth.current;
    const x = clampCoordinate(event.x * scale, SIGNATURE_CANVAS.width);
    const y = clampCoordinate(event.y * scale, SIGNATURE_CANVAS.height);
    const [lastX = Infinity, lastY = Infinity] =
      activeStroke.current.at(-1) ?? [];
    const pointCount = strokes.reduce(
      (sum, stroke) => sum + stroke.length,
      activeStroke.current.length,
    );
    if (
      Math.hypot(x - lastX, y - lastY) >= MIN_POINT_DISTANCE &&
      pointCount < MAX_SIGNATURE_POINT_COUNT
    ) {
      activeStroke.current = [...activeStroke.current, [x, y]];
      setVisibleStroke(activeStroke.current);
    }
  }

  function endStroke() {
    if (activeStroke.current.length > 0) {
      dispatch(strokeAdded(activeStroke.current));
    }
    activeStroke.current = [];
    setVisibleStroke([]);
  }

  // With no minimum distance, the pad takes the touch before the surrounding ScrollView can.
  const gesture = usePanGesture({
    enabled: !disabled,
    minDistance: 0,
    maxPointers: 1,
    onBegin: addPoint,
    onUpdate: addPoint,
    onFinalize: endStroke,
  });

  const aspectRatio = SIGNATURE_CANVAS.width / SIGNATURE_CANVAS.height;
  const maxWidth = Math.min(
    MAX_PAD_WIDTH,
    windowHeight * MAX_HEIGHT_RATIO * aspectRatio,
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => {
          // The width is 0 while the lock screen hides the pad.
          padWidth.current = layout.width || padWidth.current;
        }}
        style={[styles.pad, { maxWidth }]}
      >
        <SignatureCanvas
          label={t('consent.signing.pad')}
          strokes={
            visibleStroke.length > 0 ? [...strokes, visibleStroke] : strokes
          }
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', alignSelf: 'center' },
});
