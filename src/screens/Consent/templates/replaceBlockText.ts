import type { ConsentBlock, ConsentSpan } from '../../../services/api';
import { createPlainSpan, sliceSpans } from '../../../services/pdf';

function measureCommonPrefix(left: string[], right: string[]): number {
  const mismatchIndex = left.findIndex(
    (character, index) => character !== right[index],
  );
  return (mismatchIndex < 0 ? left : left.slice(0, mismatchIndex)).join('')
    .length;
}

function hasFormat({ bold, underline, strikethrough }: ConsentSpan): boolean {
  return bold || underline || strikethrough;
}

/** Without this, each keystroke would add a span. */
function mergePlainSpans(spans: ConsentSpan[]): ConsentSpan[] {
  const merged: ConsentSpan[] = [];
  for (const span of spans.filter(({ text }) => text !== '')) {
    const previous = merged.at(-1);
    if (previous && !hasFormat(previous) && !hasFormat(span)) {
      previous.text += span.text;
    } else {
      merged.push({ ...span });
    }
  }
  return merged;
}

/** Text that is typed before the same letters could have been inserted at several indexes, so the cursor decides. */
function findEditStart(
  previousText: string,
  text: string,
  cursorIndex: number | undefined,
): number {
  const prefixLength = measureCommonPrefix([...previousText], [...text]);
  const isInsertionAtCursor =
    cursorIndex !== undefined &&
    cursorIndex < prefixLength &&
    text.length > previousText.length &&
    text.endsWith(previousText.slice(cursorIndex));
  return isInsertionAtCursor ? cursorIndex : prefixLength;
}

/**
 * Returns `block` with `text`. The unchanged start and end keep their formats, and the text
 * between them has none. `cursorIndex` is the cursor's position before the edit.
 */
export function replaceBlockText(
  { spans, ...block }: ConsentBlock,
  text: string,
  cursorIndex?: number,
): ConsentBlock {
  if (!spans) {
    return { ...block, text };
  }
  const prefixLength = findEditStart(block.text, text, cursorIndex);
  const suffixLength = measureCommonPrefix(
    [...block.text.slice(prefixLength)].reverse(),
    [...text.slice(prefixLength)].reverse(),
  );
  const insertedText = text.slice(prefixLength, text.length - suffixLength);
  const editedSpans = mergePlainSpans([
    ...sliceSpans(spans, 0, prefixLength),
    createPlainSpan(insertedText),
    ...sliceSpans(spans, block.text.length - suffixLength),
  ]);
  return editedSpans.some(hasFormat)
    ? { ...block, text, spans: editedSpans }
    : { ...block, text };
}
