import { summarizeWaits } from './waitTimes';
import { buildWaitingVisit } from '../../../dev/testing/fixtures/board';

test('a wait ends at the start of treatment, or else at discharge', () => {
  const summary = summarizeWaits([
    buildWaitingVisit({
      checked_in_at: '2027-01-12T14:00:00Z',
      started_at: '2027-01-12T14:10:00Z',
      discharged_at: '2027-01-12T14:50:00Z',
    }),
    buildWaitingVisit({
      checked_in_at: '2027-01-12T15:00:00Z',
      discharged_at: '2027-01-12T15:04:00Z',
    }),
  ]);

  expect(summary).toEqual({
    averageMinutes: 7,
    hourlyAverages: [0, 0, 0, 0, 10, 4],
  });
});

test('an unfinished wait has no average', () => {
  expect(summarizeWaits([buildWaitingVisit()])).toBeNull();
});
