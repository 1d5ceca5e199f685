import { assignLanes, listEmptySlots } from './dayLayout';

function listLanes(ranges) {
  return assignLanes(ranges.map(([start, end]) => ({ start, end }))).map(
    block => `${block.laneIndex + 1} of ${block.laneCount}`,
  );
}

test('back-to-back blocks each take the whole width', () => {
  expect(
    listLanes([
      [600, 630],
      [630, 660],
    ]),
  ).toEqual(['1 of 1', '1 of 1']);
});

test('a chain of overlaps reuses a lane that has become free', () => {
  expect(
    listLanes([
      [600, 630],
      [615, 660],
      [630, 690],
    ]),
  ).toEqual(['1 of 2', '2 of 2', '1 of 2']);
});

test('a 10-minute block that is drawn taller does not cover the next one', () => {
  expect(
    listLanes([
      [600, 610],
      [610, 640],
    ]),
  ).toEqual(['1 of 2', '2 of 2']);
});

test('an empty slot starts where a booking ends', () => {
  expect(
    listEmptySlots({ start: 600, end: 690 }, [{ start: 600, end: 645 }]),
  ).toEqual([
    { start: 645, end: 660 },
    { start: 660, end: 690 },
  ]);
});
