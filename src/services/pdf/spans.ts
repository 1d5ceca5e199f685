import type { ConsentBlock, ConsentSpan } from '../api';

export function createPlainSpan(text: string): ConsentSpan {
  return { text, bold: false, underline: false, strikethrough: false };
}

export function listSpans(block: ConsentBlock): ConsentSpan[] {
  return block.spans ?? [createPlainSpan(block.text)];
}

/** Returns the non-empty parts of `spans` between two indexes into their concatenated text. */
export function sliceSpans(
  spans: ConsentSpan[],
  start: number,
  end = Infinity,
): ConsentSpan[] {
  let offset = 0;
  return spans.flatMap(span => {
    const text = span.text.slice(
      Math.max(start - offset, 0),
      Math.max(end - offset, 0),
    );
    offset += span.text.length;
    return text === '' ? [] : [{ ...span, text }];
  });
}
