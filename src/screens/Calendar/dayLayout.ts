import { minutesInDay, minutesInHour } from 'date-fns/constants';

import type { ClockTime } from '../../utils/clinicTime';

export const SLOT_MINUTES = 30;
/** The length that one line of text needs. A shorter block is drawn at this length. */
export const MINUTES_PER_TEXT_LINE = 15;

/** Minutes since the midnight of the clinic's wall clock. `end` is exclusive. */
export interface MinuteRange {
  start: number;
  end: number;
}

export interface LanePosition {
  laneIndex: number;
  /** The number of lanes in the block's group of overlapping blocks. */
  laneCount: number;
}

export function toMinutes(time: ClockTime): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3, 5));
}

export function toClockTime(minutes: number): ClockTime {
  return [Math.floor(minutes / minutesInHour), minutes % minutesInHour]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export function floorToHour(minutes: number): number {
  return Math.floor(minutes / minutesInHour) * minutesInHour;
}

export function getDrawnEnd({ start, end }: MinuteRange): number {
  return Math.max(end, start + MINUTES_PER_TEXT_LINE);
}

/** Returns `blocks` by start time, each in the first lane that is free, so that none covers another. */
export function assignLanes<Block extends MinuteRange>(
  blocks: Block[],
): (Block & LanePosition)[] {
  const groups: { laneEnds: number[]; blocks: [Block, number][] }[] = [];
  for (const block of [...blocks].sort((a, b) => a.start - b.start)) {
    let group = groups.at(-1);
    if (!group || group.laneEnds.every(end => end <= block.start)) {
      group = { laneEnds: [], blocks: [] };
      groups.push(group);
    }
    const freeIndex = group.laneEnds.findIndex(end => end <= block.start);
    const laneIndex = freeIndex === -1 ? group.laneEnds.length : freeIndex;
    group.laneEnds[laneIndex] = getDrawnEnd(block);
    group.blocks.push([block, laneIndex]);
  }
  return groups.flatMap(group =>
    group.blocks.map(([block, laneIndex]) => ({
      ...block,
      laneIndex,
      laneCount: group.laneEnds.length,
    })),
  );
}

/** Returns the whole hours that cover every one of `ranges`, within the day. */
export function getCoveringHours(ranges: MinuteRange[]): MinuteRange {
  const start = Math.min(...ranges.map(range => range.start));
  const end = Math.min(minutesInDay, Math.max(...ranges.map(getDrawnEnd)));
  return {
    start: floorToHour(start),
    end: Math.ceil(end / minutesInHour) * minutesInHour,
  };
}

/** Returns the half hours of `hours`, each starting after the `sortedBlocks` that cover its beginning. */
export function listEmptySlots(
  hours: MinuteRange,
  sortedBlocks: MinuteRange[],
): MinuteRange[] {
  const slots: MinuteRange[] = [];
  for (let minute = hours.start; minute < hours.end; minute += SLOT_MINUTES) {
    const slot = { start: minute, end: minute + SLOT_MINUTES };
    for (const block of sortedBlocks) {
      if (block.start <= slot.start && block.end > slot.start) {
        slot.start = block.end;
      }
    }
    if (slot.start < slot.end) {
      slots.push(slot);
    }
  }
  return slots;
}
