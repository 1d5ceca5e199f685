import { buildDayGridModel } from './dayGridModel';
import {
  buildAppointment,
  buildScheduleEvent,
} from '../../../dev/testing/fixtures/appointments';

function buildModel(schedule, date = '2027-01-27') {
  return buildDayGridModel(
    { appointments: [], events: [], staff: [], ...schedule },
    [],
    date,
    'America/New_York',
  );
}

test('the hours extend to a late appointment', () => {
  const appointment = buildAppointment({
    start_at: '2027-01-28T01:30:00Z',
    end_at: '2027-01-28T02:30:00Z',
  });

  expect(buildModel({ appointments: [appointment] }).hours.end).toBe(22 * 60);
});

test('a multi-day absence fills the visible hours of its middle day', () => {
  const event = buildScheduleEvent({
    start_at: '2027-01-26T05:00:00Z',
    end_at: '2027-01-29T05:00:00Z',
  });

  expect(buildModel({ events: [event] }).bands).toMatchObject([
    { start: 8 * 60, end: 19 * 60 },
  ]);
});

test('a personal event is a block in its owner’s column, not a band', () => {
  const event = buildScheduleEvent({ kind: 'personal' });
  const staff = [{ id: event.owner_staff_id, display_name: event.owner_name }];

  expect(buildModel({ events: [event], staff })).toMatchObject({
    bands: [],
    columns: [{ blocks: [{ event }] }],
  });
});

test('a former staff member’s appointment still has a column', () => {
  expect(
    buildModel({ appointments: [buildAppointment()] }).columns,
  ).toMatchObject([{ staffName: 'Dr. Omar Haddad', isActive: false }]);
});

test('a cancelled appointment has no block', () => {
  expect(
    buildModel({ appointments: [buildAppointment({ status: 'cancelled' })] })
      .columns,
  ).toEqual([]);
});

test('a block sits at its wall-clock time on the day that daylight saving starts', () => {
  const appointment = buildAppointment({
    start_at: '2027-03-14T14:00:00Z',
    end_at: '2027-03-14T15:00:00Z',
  });

  expect(
    buildModel({ appointments: [appointment] }, '2027-03-14').columns[0].blocks,
  ).toMatchObject([{ start: 10 * 60 }]);
});

test.each([
  ['2027-01-27', { start: 23 * 60, end: 24 * 60 }],
  ['2027-01-28', { start: 0, end: 90 }],
])('an appointment from 23:00 to 01:30 has a block on %s', (date, range) => {
  const appointment = buildAppointment({
    start_at: '2027-01-28T04:00:00Z',
    end_at: '2027-01-28T06:30:00Z',
  });
  expect(
    buildModel({ appointments: [appointment] }, date).columns[0].blocks,
  ).toMatchObject([range]);
});

test('an appointment that ends at midnight has no block on the next date', () => {
  const appointment = buildAppointment({
    start_at: '2027-01-28T04:00:00Z',
    end_at: '2027-01-28T05:00:00Z',
  });
  expect(
    buildModel({ appointments: [appointment] }, '2027-01-28').columns,
  ).toEqual([]);
});

describe('a coordinator beside a clinician', () => {
  const staff = [
    { id: 'omar', display_name: 'Omar', role: 'clinician' },
    { id: 'leo', display_name: 'Leo', role: 'coordinator' },
  ];

  test('has no column on a day without appointments', () => {
    expect(buildModel({ staff }).columns).toMatchObject([{ staffId: 'omar' }]);
  });

  test('has a column for an appointment', () => {
    const appointments = [buildAppointment({ staff_id: 'leo' })];

    expect(buildModel({ staff, appointments }).columns).toMatchObject([
      { staffId: 'omar' },
      { staffId: 'leo', isActive: true },
    ]);
  });
});
