import type { IconName } from './Icon';
import type { RoomKind } from '../services/api';

export const ROOM_ICONS: Record<RoomKind, IconName> = {
  reception: 'desk',
  waiting: 'sofa-outline',
  consult: 'stethoscope',
  treatment: 'needle',
  recovery: 'bed-outline',
};

export const NO_ROOM_ICON: IconName = 'map-marker-question-outline';
