import { resolveTimeInput, validateTimeInput } from './timeInput';

const TIMEZONE = 'America/New_York';

test('a time that daylight saving skips is refused with the reason', () => {
  expect(validateTimeInput('2027-03-14', '230', TIMEZONE)).toMatch(
    /clocks go forward.*02:30/,
  );
});

test('a repeated time resolves to its first occurrence', () => {
  expect(resolveTimeInput('2027-11-07', '1:30', TIMEZONE)).toBe(
    '2027-11-07T05:30:00.000Z',
  );
});

test('a known instant in the repeated hour is kept', () => {
  const secondOccurrence = '2027-11-07T06:30:00Z';

  expect(
    resolveTimeInput('2027-11-07', '1:30', TIMEZONE, [secondOccurrence]),
  ).toBe(secondOccurrence);
});
