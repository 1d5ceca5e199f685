import { wrapText } from './wrapText';

test.each([
  ['at spaces', 'one two three', ['one two', 'three']],
  ['at line feeds', 'a\n\nb', ['a', '', 'b']],
  ['inside an overlong word', 'abcdefghij', ['abcdefg', 'hij']],
  [
    'before a character with closing punctuation',
    '一二三四五六七。八',
    ['一二三四五六', '七。八'],
  ],
])('a line breaks %s', (_description, text, expectedLines) => {
  expect(wrapText(text, 7, word => word.length)).toEqual(expectedLines);
});
