import { filterVisits, findNonEmptyStatus, listByStatus } from './boardView';
import { buildId, buildVisit } from '../../../dev/testing/fixtures/board';

test.each([
  ['Zoé Hébert', ' HEBERT  zoe '],
  ['Zoé Hébert', 'Hébert'.normalize('NFD')],
  ['Łucja Żak', 'lucja'],
  ['Isla O’Connor', "o'connor"],
  ['Anne-Marie Roy', 'annemarie'],
  ['김하윤', '하윤'],
])('%s is found by "%s"', (customerName, query) => {
  const visit = buildVisit({ customer_name: customerName });

  expect(
    filterVisits([visit, buildVisit()], { staffId: null, name: query }),
  ).toEqual([visit]);
});

test('the staff filter keeps only the visits of that staff member', () => {
  const visit = buildVisit({ staff_id: buildId(7) });

  expect(
    filterVisits([visit, buildVisit()], { staffId: buildId(7), name: null }),
  ).toEqual([visit]);
});

test('waiting visits are ordered by instant, not by timestamp text', () => {
  const earlier = buildVisit({
    status: 'waiting',
    checked_in_at: '2027-01-12T15:00:00Z',
  });
  const later = buildVisit({
    status: 'waiting',
    checked_in_at: '2027-01-12T15:00:00.5Z',
  });

  expect(listByStatus([later, earlier], 'waiting')).toEqual([earlier, later]);
});

test.each([
  [['waiting'], 'waiting'],
  [['waiting', 'discharged'], 'discharged'],
  [[], 'discharged'],
])(
  'with matches in %j, a search from Discharged shows %s',
  (statuses, expectedStatus) => {
    const visits = statuses.map(status => buildVisit({ status }));

    expect(findNonEmptyStatus(visits, 'discharged')).toBe(expectedStatus);
  },
);
