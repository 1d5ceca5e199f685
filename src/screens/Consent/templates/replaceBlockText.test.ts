import { replaceBlockText } from './replaceBlockText';
import { buildStruckBlock } from '../../../../dev/testing/fixtures/consent';

test.each([
  ['before it', 'So I do not agree.', ['So I ', '<s>do not', ' agree.']],
  ['after it', 'I do not agree now.', ['I ', '<s>do not', ' agree now.']],
  ['inside it', 'I do NOT agree.', ['I ', '<s>do ', 'NOT agree.']],
])('struck text survives an edit %s', (_position, text, expectedSpans) => {
  const { spans } = replaceBlockText(buildStruckBlock(), text);

  expect(
    spans?.map(span => (span.strikethrough ? `<s>${span.text}` : span.text)),
  ).toEqual(expectedSpans);
});

test('a letter typed before the same struck letter is not struck', () => {
  const { spans } = replaceBlockText(buildStruckBlock(), 'I ddo not agree.', 2);

  expect(spans?.map(span => span.text)).toEqual(['I d', 'do not', ' agree.']);
});

test('deleting the struck text leaves a block without spans', () => {
  expect(replaceBlockText(buildStruckBlock(), 'I agree.')).toEqual({
    kind: 'paragraph',
    text: 'I agree.',
    bold: false,
  });
});
