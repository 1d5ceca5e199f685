import type { MinuteRange } from './dayLayout';

/** Maps minutes to vertical positions in the day grid. */
export interface TimeScale {
  hours: MinuteRange;
  pointsPerMinute: number;
}

export function getTop({ hours, pointsPerMinute }: TimeScale, minute: number) {
  return (minute - hours.start) * pointsPerMinute;
}

export function getFrame(scale: TimeScale, { start, end }: MinuteRange) {
  return {
    position: 'absolute',
    top: getTop(scale, start),
    height: (end - start) * scale.pointsPerMinute,
  } as const;
}
