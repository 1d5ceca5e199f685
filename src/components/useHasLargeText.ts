import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Whether the system's text is so large that items side by side would break their words. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
