import { useWindowDimensions } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
} as const;

export const radius = {
  badge: 4,
  control: 10,
  card: 12,
  dialog: 20,
  pill: 999,
} as const;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(22, 50, 58, 0.12)' },
  raised: { boxShadow: '0 8px 24px rgba(22, 50, 58, 0.22)' },
} as const;

export const MIN_TOUCH_SIZE = 48;
export const RAIL_WIDTH = 88;

const MEDIUM_MIN_WIDTH = 700;
const WIDE_MIN_WIDTH = 1000;
const LANDSCAPE_MIN_WIDTH = 560;
const TALL_MIN_HEIGHT = 500;

const MAX_WIDTH_SCALE = 1.4;

export interface Layout {
  /** A phone, or a tablet in a narrow split view. */
  isCompact: boolean;
  /** Wide enough for the navigation rail and a sidebar. */
  isWide: boolean;
  /** No height for tall headers or footers: a phone in landscape or in split screen. */
  isShort: boolean;
  /** Short, with the width to put beside each other what is otherwise stacked. */
  isLandscapePhone: boolean;
  pagePadding: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isCompact = width < MEDIUM_MIN_WIDTH;
  const isWide = width >= WIDE_MIN_WIDTH;
  const isShort = height < TALL_MIN_HEIGHT;
  return {
    isCompact,
    isWide,
    isShort,
    isLandscapePhone: isShort && !isWide && width >= LANDSCAPE_MIN_WIDTH,
    pagePadding: isCompact ? spacing.lg : spacing.xl,
  };
}

/** Widens a panel of text with the system's font scale, so that its lines stay readable. */
export function useScaledWidth(width: number): number {
  const { fontScale } = useWindowDimensions();
  return width * Math.min(Math.max(fontScale, 1), MAX_WIDTH_SCALE);
}
