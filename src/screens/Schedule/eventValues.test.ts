import {
  buildEventBody,
  buildNewEventValues,
  toEventValues,
  validateEvent,
} from './eventValues';
import { buildScheduleEvent } from '../../../dev/testing/fixtures/appointments';

const TIMEZONE = 'America/New_York';
const VALUES = {
  ...buildNewEventValues('personal', '2027-01-27'),
  title: 'Dentist',
};

test('an all-day event shows its last day, not its exclusive end', () => {
  const event = buildScheduleEvent({
    all_day: true,
    start_at: '2027-02-08T05:00:00Z',
    end_at: '2027-02-11T05:00:00Z',
  });

  expect(toEventValues(event, TIMEZONE)).toMatchObject({
    start_date: '2027-02-08',
    end_date: '2027-02-10',
  });
});

test('an all-day event is valid on a day without a midnight', () => {
  const values = {
    ...VALUES,
    all_day: true,
    start_date: '2027-09-05',
    end_date: '2027-09-05',
  };

  expect(validateEvent(values, 'America/Santiago')).toEqual({});
});

test('an end at or before the start is refused', () => {
  const values = { ...VALUES, start_time: '2pm', end_time: '14:00' };

  expect(validateEvent(values, TIMEZONE)).toEqual({
    end_time: 'The end must be after the start.',
  });
});

test('a timed event may end on a later day', () => {
  const values = {
    ...VALUES,
    start_time: '10pm',
    end_date: '2027-01-28',
    end_time: '6',
  };

  expect(buildEventBody(values, TIMEZONE)).toMatchObject({
    start_at: '2027-01-28T03:00:00.000Z',
    end_at: '2027-01-28T11:00:00.000Z',
  });
});
