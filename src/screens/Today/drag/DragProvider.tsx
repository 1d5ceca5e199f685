import { type ReactNode, useState } from 'react';
import { Animated } from 'react-native';

import {
  type DragController,
  DragControllerContext,
  type DropZone,
  HoveredZoneIdContext,
  type Point,
} from './DragContext';
import { DragPreview } from './DragPreview';
import type { Visit } from '../../../services/api';

interface MeasuredZone extends Point {
  width: number;
  height: number;
  zone: DropZone;
}

interface Drag {
  visit: Visit;
  hoveredZone?: DropZone;
}

/** Prefers the smallest zone, because one that is scrolled out of view can lie under the counts. */
function findZone(
  measuredZones: MeasuredZone[],
  point: Point,
): DropZone | undefined {
  return measuredZones
    .filter(
      ({ x, y, width, height }) =>
        point.x >= x &&
        point.x <= x + width &&
        point.y >= y &&
        point.y <= y + height,
    )
    .sort(
      (left, right) => left.width * left.height - right.width * right.height,
    )[0]?.zone;
}

function createController(
  position: Animated.ValueXY,
  onChange: (drag: Drag | null) => void,
): DragController {
  const zonesById = new Map<string, DropZone>();
  let measuredZones: MeasuredZone[] = [];
  let drag: Drag | null = null;

  function setDrag(nextDrag: Drag | null) {
    drag = nextDrag;
    onChange(drag);
  }

  return {
    registerZone(zone) {
      zonesById.set(zone.id, zone);
      return () => zonesById.delete(zone.id);
    },
    startDrag(visit, point) {
      measuredZones = [];
      zonesById.forEach(zone =>
        zone.view.measureInWindow((x, y, width, height) =>
          measuredZones.push({ zone, x, y, width, height }),
        ),
      );
      position.setValue(point);
      setDrag({ visit });
    },
    moveDrag(point) {
      position.setValue(point);
      const hoveredZone = findZone(measuredZones, point);
      if (drag && hoveredZone !== drag.hoveredZone) {
        setDrag({ ...drag, hoveredZone });
      }
    },
    endDrag(visitId, point) {
      if (drag?.visit.id === visitId) {
        const { visit } = drag;
        setDrag(null);
        if (point) {
          findZone(measuredZones, point)?.onDrop(visit);
        }
      }
    },
  };
}

/** Lets a DraggableVisit be dropped on a DropTarget, and draws it under the finger meanwhile. */
export function DragProvider({ children }: { children: ReactNode }) {
  const [drag, setDrag] = useState<Drag | null>(null);
  const [position] = useState(() => new Animated.ValueXY());
  const [controller] = useState(() => createController(position, setDrag));
  return (
    <DragControllerContext value={controller}>
      <HoveredZoneIdContext value={drag?.hoveredZone?.id ?? null}>
        {children}
      </HoveredZoneIdContext>
      {drag && (
        <DragPreview
          name={drag.visit.customer_name}
          targetLabel={drag.hoveredZone?.label}
          position={position}
        />
      )}
    </DragControllerContext>
  );
}
