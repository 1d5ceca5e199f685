import { useHasLargeText } from '../../components/useHasLargeText';
import { useLayout } from '../../styles';

interface BoardLayout {
  /** One status at a time, chosen on the count card. */
  isSingleColumn: boolean;
  /** The header's controls and the events are behind one button. */
  hasMenu: boolean;
  hasSidebar: boolean;
}

export function useBoardLayout(): BoardLayout {
  const { isCompact, isShort, isWide } = useLayout();
  const hasLargeText = useHasLargeText();
  const hasMenu = isCompact || isShort || hasLargeText;
  return {
    isSingleColumn: isCompact || (hasLargeText && !isWide),
    hasMenu,
    hasSidebar: isWide && !hasMenu,
  };
}
