import { type ComponentRef, createContext } from 'react';
import type { View } from 'react-native';

import type { Visit } from '../../../services/api';

/** In window coordinates. */
export interface Point {
  x: number;
  y: number;
}

export interface DropZone {
  id: string;
  label: string;
  view: ComponentRef<typeof View>;
  onDrop(visit: Visit): void;
}

export interface DragController {
  /** Returns the function that unregisters the zone. */
  registerZone(zone: DropZone): () => void;
  startDrag(visit: Visit, point: Point): void;
  moveDrag(point: Point): void;
  /** Drops the visit at `point`, or cancels if it is null. Ignored unless `visitId` is being dragged. */
  endDrag(visitId: string, point: Point | null): void;
}

export const DragControllerContext = createContext<DragController | null>(null);

/** Separate from the controller, so that moving between zones renders no card. */
export const HoveredZoneIdContext = createContext<string | null>(null);
