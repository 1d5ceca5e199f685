import { type ReactNode, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { DragControllerContext, type Point } from './DragContext';
import type { Visit } from '../../../services/api';
import { useAppSelector } from '../../../store/hooks';

/** A shorter touch scrolls the list or presses the card. */
const LONG_PRESS_MS = 350;

/** For a Touchable inside a DraggableVisit, so that the end of a drag is not also a press. */
export const IGNORE_LONG_PRESS = { delayLongPress: 300, onLongPress: () => {} };

function toPoint(event: { absoluteX: number; absoluteY: number }): Point {
  return { x: event.absoluteX, y: event.absoluteY };
}

export function DraggableVisit({
  visit,
  children,
}: {
  visit: Visit;
  children: ReactNode;
}) {
  const controller = use(DragControllerContext);
  const isEnabled = useAppSelector(
    state => !state.connection.isOffline && !state.pendingVisits[visit.id],
  );
  const [isDragging, setIsDragging] = useState(false);
  const gesture = usePanGesture({
    enabled: isEnabled,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate(event) {
      setIsDragging(true);
      controller?.startDrag(visit, toPoint(event));
    },
    onUpdate: event => controller?.moveDrag(toPoint(event)),
    onDeactivate(event) {
      setIsDragging(false);
      controller?.endDrag(visit.id, event.canceled ? null : toPoint(event));
    },
  });

  // Another tablet can move the visit during the drag, which unmounts this component.
  useEffect(
    () => () => controller?.endDrag(visit.id, null),
    [controller, visit.id],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={isDragging && styles.dragging}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dragging: { opacity: 0.4 },
});
