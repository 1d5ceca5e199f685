/** An [x, y] pair in canvas units. */
export type SignaturePoint = number[];
export type SignatureStroke = SignaturePoint[];

/** Strokes are stored in these units, so they do not depend on the size of the pad. */
export const SIGNATURE_CANVAS = { width: 1000, height: 800 } as const;
export const SIGNATURE_LINE_WIDTH = 6;

// The server enforces the same two limits.
export const MAX_SIGNATURE_POINT_COUNT = 20_000;
const MIN_SIGNATURE_EXTENT = 30;

export function getStrokeBounds(points: SignaturePoint[]) {
  const xValues = points.map(([x = 0]) => x);
  const yValues = points.map(([, y = 0]) => y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  return {
    left,
    top,
    width: Math.max(...xValues) - left,
    height: Math.max(...yValues) - top,
  };
}

/** True if at least one stroke is more than a dot. */
export function isSignatureDrawn(strokes: SignatureStroke[]): boolean {
  return strokes
    .map(getStrokeBounds)
    .some(
      ({ width, height }) => Math.max(width, height) >= MIN_SIGNATURE_EXTENT,
    );
}

/** Returns SVG path data: a Catmull-Rom spline through the points, as cubic Bézier segments. */
export function buildStrokePath(stroke: SignatureStroke): string {
  const getPoint = (index: number) => {
    const clampedIndex = Math.min(Math.max(index, 0), stroke.length - 1);
    const [x = 0, y = 0] = stroke[clampedIndex] ?? [];
    return { x, y };
  };
  // The last segment has no length. With round line caps, it also draws a one-point stroke.
  const segments = stroke.map((_point, index) => {
    const previous = getPoint(index - 1);
    const start = getPoint(index);
    const end = getPoint(index + 1);
    const next = getPoint(index + 2);
    if (index === stroke.length - 1) {
      return `L${end.x} ${end.y}`;
    }
    const coordinates = [
      start.x + (end.x - previous.x) / 6,
      start.y + (end.y - previous.y) / 6,
      end.x - (next.x - start.x) / 6,
      end.y - (next.y - start.y) / 6,
      end.x,
      end.y,
    ];
    return `C${coordinates.map(value => value.toFixed(1)).join(' ')}`;
  });
  return `M${getPoint(0).x} ${getPoint(0).y}${segments.join('')}`;
}
