import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { colors, radius } from '../../styles';
import {
  buildStrokePath,
  SIGNATURE_CANVAS,
  SIGNATURE_LINE_WIDTH,
  type SignatureStroke,
} from '../../utils/signature';

const { width, height } = SIGNATURE_CANVAS;
const BASELINE = {
  x1: width * 0.06,
  x2: width * 0.94,
  y1: height * 0.7,
  y2: height * 0.7,
};

const StrokePath = memo(function StrokePathView({
  stroke,
}: {
  stroke: SignatureStroke;
}) {
  return (
    <Path
      d={buildStrokePath(stroke)}
      fill="none"
      stroke={colors.text}
      strokeWidth={SIGNATURE_LINE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

interface SignatureCanvasProps {
  label: string;
  strokes: SignatureStroke[];
}

/** Draws strokes at the width of its parent. */
export function SignatureCanvas({ label, strokes }: SignatureCanvasProps) {
  return (
    <View accessible role="img" aria-label={label} style={styles.canvas}>
      <Svg viewBox={`0 0 ${width} ${height}`} style={styles.drawing}>
        <Line {...BASELINE} stroke={colors.outline} strokeWidth={1.5} />
        {strokes.map((stroke, index) => (
          <StrokePath key={index} stroke={stroke} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    width: '100%',
    aspectRatio: width / height,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  drawing: { width: '100%', height: '100%', pointerEvents: 'none' },
});
