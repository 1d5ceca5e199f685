import { parseBirthDate } from './birthDate';

const TODAY = '2027-01-12';

test.each([
  '02/04/1988',
  '2.4.1988',
  ' 2 4 1988 ',
  '2,4,1988',
  '02041988',
  '1988-04-02',
  '19880402',
  '1988. 4. 2.',
  '2 Apr 1988',
  '2nd APRIL 1988',
  'April 2, 1988',
  '０２/０４/１９８８',
])('%j is 2 April 1988', text => {
  expect(parseBirthDate(text, TODAY)).toEqual({ date: '1988-04-02' });
});

test.each([
  ['19011990', '1990-01-19'],
  ['20122001', '2001-12-20'],
  ['20011220', '2001-12-20'],
])('%s, which starts like a century, is %s', (text, expectedDate) => {
  expect(parseBirthDate(text, TODAY)).toEqual({ date: expectedDate });
});

test.each([
  ['2/4/88', 'format'],
  ['soon', 'format'],
  ['04/23/1988', 'nonexistent'],
  ['29/02/1990', 'nonexistent'],
  ['02/04/1088', 'tooEarly'],
  ['13/01/2027', 'future'],
])('%s has the error %s', (text, expectedError) => {
  expect(parseBirthDate(text, TODAY).error).toBe(expectedError);
});

test('blank text is no birth date', () => {
  expect(parseBirthDate(' ', TODAY)).toEqual({ date: null });
});
