import { useLayout } from '../styles';

/** Whether the dark panel of `TwoPanelLayout` has a tablet's space. */
export function useHasLargePanel(): boolean {
  const { isCompact, isShort } = useLayout();
  return !isCompact && !isShort;
}
