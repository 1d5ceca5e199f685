import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** The IDs of the host's open overlays, topmost last. */
const OverlayIdsContext = createContext<string[]>([]);
const SetOverlayIdsContext = createContext<Dispatch<
  SetStateAction<string[]>
> | null>(null);

/** Hides its children from TalkBack and VoiceOver while an overlay covers them. */
export function AccessibilityLayer({
  isCovered,
  children,
}: {
  isCovered: boolean;
  children: ReactNode;
}) {
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

/** Registers the calling overlay with the nearest host, and returns whether a later one covers it. */
export function useIsOverlayCovered(): boolean {
  const id = useId();
  const setOverlayIds = use(SetOverlayIdsContext);
  useEffect(() => {
    setOverlayIds?.(ids => [...ids, id]);
    return () => setOverlayIds?.(ids => ids.filter(other => other !== id));
  }, [id, setOverlayIds]);
  return use(OverlayIdsContext).slice(0, -1).includes(id);
}

/** Renders the dialogs and sheets that `children` open. Screen readers reach only the topmost. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <SetOverlayIdsContext value={setOverlayIds}>
      <OverlayIdsContext value={overlayIds}>
        <Portal.Host>
          <AccessibilityLayer isCovered={overlayIds.length > 0}>
            {children}
          </AccessibilityLayer>
        </Portal.Host>
      </OverlayIdsContext>
    </SetOverlayIdsContext>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
