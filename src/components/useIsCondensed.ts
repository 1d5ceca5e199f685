import { useWindowDimensions } from 'react-native';

import { useLayout } from '../styles';

const MIN_LARGE_FONT_SCALE = 1.5;

/** True where pinned controls would leave little height for content: a short window, or large text on a phone. */
export function useIsCondensed(): boolean {
  const { isCompact, isShort } = useLayout();
  const { fontScale } = useWindowDimensions();
  return isShort || (isCompact && fontScale >= MIN_LARGE_FONT_SCALE);
}
