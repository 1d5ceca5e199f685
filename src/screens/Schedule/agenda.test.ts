import { groupByDay, toDatedEvent } from './agenda';
import { buildScheduleEvent } from '../../../dev/testing/fixtures/appointments';

const CONFERENCE = buildScheduleEvent({
  all_day: true,
  start_at: '2027-02-08T05:00:00Z',
  end_at: '2027-02-11T05:00:00Z',
});
const DATED_EVENTS = [toDatedEvent(CONFERENCE, 'America/New_York')];

test('an event under way is listed on the first date shown', () => {
  expect(groupByDay(DATED_EVENTS, '2027-02-10')).toEqual([
    { date: '2027-02-10', events: [CONFERENCE] },
  ]);
});

test('an event that ends at midnight is not listed on the next day', () => {
  expect(groupByDay(DATED_EVENTS, '2027-02-11')).toEqual([]);
});
