import { type PDFDocument, type PDFPage, PageSizes } from '@cantoo/pdf-lib';

import { toPrintedText } from './printedText';
import { createPlainSpan, sliceSpans } from './spans';
import type { TextStyle, Typesetter } from './Typesetter';
import { wrapText } from './wrapText';
import type { ConsentSpan } from '../api';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const BOTTOM_MARGIN = 72;
const LINE_HEIGHT_RATIO = 1.5;
export const MARGIN = 56;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;

interface ParagraphOptions {
  indent?: number;
  /** Draws a bullet, box or label in the indent, given the first line's baseline. */
  drawMarker?(page: PDFPage, baseline: number): void;
}

/** Places content from top to bottom, and adds pages as they fill. Lengths are in points. */
export class PageFlow {
  page: PDFPage;
  /** The top of the free space, measured from the bottom of the page. */
  y = PAGE_HEIGHT - MARGIN;

  constructor(
    private readonly document: PDFDocument,
    readonly typesetter: Typesetter,
  ) {
    this.page = document.addPage(PageSizes.A4);
  }

  addSpace(height: number): void {
    this.y -= height;
  }

  /** Starts a new page unless `height` fits on this one. */
  reserveHeight(height: number): void {
    if (this.y - height < BOTTOM_MARGIN) {
      this.page = this.document.addPage(PageSizes.A4);
      this.y = PAGE_HEIGHT - MARGIN;
    }
  }

  wrapLines(text: string, style: TextStyle, maxWidth: number): string[] {
    return wrapText(toPrintedText(text), maxWidth, word =>
      this.typesetter.measureText(word, style),
    );
  }

  /** Returns the height that writeParagraph uses. */
  measureParagraph(text: string, style: TextStyle, indent: number): number {
    const lines = this.wrapLines(text, style, CONTENT_WIDTH - indent);
    return lines.length * style.size * LINE_HEIGHT_RATIO;
  }

  writeParagraph(
    content: string | ConsentSpan[],
    style: TextStyle,
    { indent = 0, drawMarker }: ParagraphOptions = {},
  ): void {
    const spans =
      typeof content === 'string' ? [createPlainSpan(content)] : content;
    const lineHeight = style.size * LINE_HEIGHT_RATIO;
    const lines = this.wrapSpans(spans, style, CONTENT_WIDTH - indent);
    lines.forEach((line, index) => {
      this.reserveHeight(lineHeight);
      const position = { x: MARGIN + indent, y: this.y - style.size };
      if (index === 0) {
        drawMarker?.(this.page, position.y);
      }
      this.typesetter.drawSpans(this.page, line, position, style);
      this.addSpace(lineHeight);
    });
  }

  private wrapSpans(
    spans: ConsentSpan[],
    style: TextStyle,
    maxWidth: number,
  ): ConsentSpan[][] {
    const printedSpans = spans.map(span => ({
      ...span,
      text: toPrintedText(span.text),
    }));
    const text = printedSpans.map(span => span.text).join('');
    // Bold is the wider face, so its width is an upper bound for partly bold text.
    const isBold = style.isBold || spans.some(span => span.bold);
    const lines = wrapText(text, maxWidth, word =>
      this.typesetter.measureText(word, { ...style, isBold }),
    );
    let lineEnd = 0;
    return lines.map(line => {
      const lineStart = text.indexOf(line, lineEnd);
      lineEnd = lineStart + line.length;
      return sliceSpans(printedSpans, lineStart, lineEnd);
    });
  }
}
