import { parseTimeInput } from './parseTimeInput';

test.each([
  ['930', '09:30'],
  ['9:30', '09:30'],
  ['9.30', '09:30'],
  [' 9 30 ', '09:30'],
  ['1530', '15:30'],
  ['14', '14:00'],
  ['2pm', '14:00'],
  ['2:15 P.M.', '14:15'],
  ['12am', '00:00'],
  ['12pm', '12:00'],
  ['９：３０', '09:30'],
])('%j is read as %s', (input, expected) => {
  expect(parseTimeInput(input)).toBe(expected);
});

test.each(['', 'noon', '24:00', '9:60', '9:3', '13pm', '12345'])(
  '%j is not a time',
  input => {
    expect(parseTimeInput(input)).toBeNull();
  },
);
