import { useCallback, useMemo, useState } from 'react';

import {
  createPair,
  type PhotoItem,
  type PhotoPair,
  suggestPair,
} from './photoItems';
import { useIsOffline } from '../../store/hooks';

interface Comparison {
  /** The chosen photos, or a suggestion until the user has chosen two. */
  pair: PhotoPair | undefined;
  /** The photos chosen so far, or undefined when the user is not choosing. */
  selection: PhotoItem[] | undefined;
  startSelecting(): void;
  stopSelecting(): void;
  toggleItem(item: PhotoItem): void;
  removeItem(id: string): void;
}

/** Keeps the chosen photos themselves, so that a pair can be chosen across filters. */
export function useComparison(
  items: PhotoItem[],
  onPairChosen: () => void,
): Comparison {
  const [selection, setSelection] = useState<PhotoItem[]>();
  const [chosenPair, setChosenPair] = useState<PhotoPair>();
  const isOffline = useIsOffline();

  const pair = useMemo(() => {
    const findLatest = (item: PhotoItem) =>
      items.find(({ id }) => id === item.id) ?? item;
    if (chosenPair) {
      return createPair(findLatest(chosenPair[0]), findLatest(chosenPair[1]));
    }
    // A suggestion holds stored photos, which do not load offline.
    return isOffline ? undefined : suggestPair(items);
  }, [chosenPair, isOffline, items]);

  const toggleItem = useCallback(
    (item: PhotoItem) => {
      const firstItem = selection?.[0];
      if (firstItem && firstItem.id !== item.id) {
        setChosenPair([firstItem, item]);
        setSelection(undefined);
        onPairChosen();
      } else {
        setSelection(firstItem ? [] : [item]);
      }
    },
    [selection, onPairChosen],
  );

  return {
    pair,
    selection,
    toggleItem,
    startSelecting: () => setSelection([]),
    stopSelecting: () => setSelection(undefined),
    removeItem: id =>
      setChosenPair(current =>
        current?.some(item => item.id === id) ? undefined : current,
      ),
  };
}
