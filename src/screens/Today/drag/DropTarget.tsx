import {
  type ComponentRef,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { DragControllerContext, HoveredZoneIdContext } from './DragContext';
import type { Visit } from '../../../services/api';
import { colors, radius } from '../../../styles';

interface DropTargetProps extends ViewProps {
  /** Names the destination in the drag preview. */
  label: string;
  onDrop(visit: Visit): void;
}

export function DropTarget({
  label,
  onDrop,
  children,
  ...props
}: DropTargetProps) {
  const id = useId();
  const controller = use(DragControllerContext);
  const isHovered = use(HoveredZoneIdContext) === id;
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const handleDrop = useEffectEvent(onDrop);

  useEffect(() => {
    const view = viewRef.current;
    return view
      ? controller?.registerZone({
          id,
          label,
          view,
          onDrop: visit => handleDrop(visit),
        })
      : undefined;
  }, [controller, id, label]);

  return (
    <View {...props} ref={viewRef} collapsable={false}>
      {children}
      {isHovered && (
        <View style={[StyleSheet.absoluteFill, styles.highlight]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  highlight: {
    borderWidth: 2,
    borderColor: colors.brand,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
});
