import { applyOpeningHours, validateOpeningHours } from './openingHoursForm';

const buildValues = (opens_at, closes_at) => ({
  weekdays: [1],
  periods: [{ opens_at, closes_at }],
});

test.each([
  ['9', '5pm', '09:00', '17:00'],
  [' 8.30 ', '1730', '08:30', '17:30'],
  ['18:00', '12am', '18:00', '24:00'],
  ['0:00', '24:00', '00:00', '24:00'],
])(
  '"%s" to "%s" is stored as %s to %s',
  (opens, closes, opens_at, closes_at) => {
    expect(applyOpeningHours([], buildValues(opens, closes))).toEqual([
      { iso_weekday: 1, opens_at, closes_at },
    ]);
  },
);

test('closing one day keeps the others', () => {
  const week = [1, 2].map(iso_weekday => ({
    iso_weekday,
    opens_at: '09:00',
    closes_at: '18:00',
  }));

  expect(applyOpeningHours(week, { weekdays: [1], periods: [] })).toEqual([
    week[1],
  ]);
});

test('closing before opening is an error on the closing time', () => {
  expect(validateOpeningHours(buildValues('9', '5'))).toEqual({
    periods: [{ closes_at: 'Closing must be after opening.' }],
  });
});

test('at least one day is required', () => {
  expect(validateOpeningHours({ weekdays: [], periods: [] })).toEqual({
    weekdays: 'Choose at least one day.',
  });
});
