import { toClinicDate, toClinicTime, toInstant } from './clinicTime';

const NEW_YORK = 'America/New_York';

test('an instant is shown on the clinic’s clock', () => {
  expect(toClinicTime('2027-03-15T14:00:00Z', NEW_YORK)).toBe('10:00');
});

test('an evening belongs to the clinic’s date, not the UTC date', () => {
  expect(toClinicDate('2027-02-01T01:30:00Z', NEW_YORK)).toBe('2027-01-31');
});

test('a time uses the offset of its own date', () => {
  expect(toInstant('2027-03-15', '10:00', NEW_YORK)).toBe(
    '2027-03-15T14:00:00.000Z',
  );
});

test('a time that daylight saving skips has no instant', () => {
  expect(toInstant('2027-03-14', '02:30', NEW_YORK)).toBeNull();
});

test('a time that daylight saving repeats is its first occurrence', () => {
  expect(toInstant('2027-11-07', '01:30', NEW_YORK)).toBe(
    '2027-11-07T05:30:00.000Z',
  );
});
