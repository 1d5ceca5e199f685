import { useHasLargeText } from './useHasLargeText';
import { useLayout } from '../styles';

/** True where pinned controls would leave little height for content: a short window, or large text on a phone. */
export function useIsCondensed(): boolean {
  const { isCompact, isShort } = useLayout();
  const hasLargeText = useHasLargeText();
  return isShort || (isCompact && hasLargeText);
}
