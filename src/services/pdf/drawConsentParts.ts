import { colorString, LineCapStyle } from '@cantoo/pdf-lib';

import { CONTENT_WIDTH, MARGIN, type PageFlow } from './PageFlow';
import { listSpans } from './spans';
import type { TextStyle } from './Typesetter';
import { colors } from '../../styles';
import {
  buildStrokePath,
  getStrokeBounds,
  type SignatureStroke,
} from '../../utils/signature';
import type { ConsentBlock, ConsentSpan } from '../api';

const TEXT_COLOR = colorString(colors.text).rgb;
const SECONDARY_COLOR = colorString(colors.textSecondary).rgb;
const PRIMARY_COLOR = colorString(colors.primary).rgb;

export const TEXT_STYLES = {
  clinic: { size: 12, color: PRIMARY_COLOR, isBold: true },
  title: { size: 20, color: TEXT_COLOR, isBold: true },
  heading: { size: 12.5, color: TEXT_COLOR, isBold: true },
  body: { size: 10.5, color: TEXT_COLOR },
  label: { size: 9.5, color: SECONDARY_COLOR },
  footer: { size: 8, color: SECONDARY_COLOR },
} satisfies Record<string, TextStyle>;

const LABEL_WIDTH = 110;
const LIST_INDENT = 18;
const PARAGRAPH_GAP = 6;
/** Keeps a heading on the page of the two lines that follow it. */
const HEADING_KEEP_HEIGHT = 60;
const SIGNATURE_BOX = { width: 240, height: 84, maxScale: 0.35 };
const CHECKED_BOX_PATH = 'M0 0H10V10H0Z M2.2 5.2L4.3 7.4L8 2.8';

export function drawRule(flow: PageFlow, width = CONTENT_WIDTH): void {
  flow.addSpace(PARAGRAPH_GAP);
  flow.page.drawLine({
    start: { x: MARGIN, y: flow.y },
    end: { x: MARGIN + width, y: flow.y },
    thickness: 0.5,
    color: SECONDARY_COLOR,
  });
  flow.addSpace(PARAGRAPH_GAP);
}

export function drawFields(flow: PageFlow, fields: [string, string][]): void {
  for (const [label, value] of fields) {
    flow.writeParagraph(value, TEXT_STYLES.body, {
      indent: LABEL_WIDTH,
      drawMarker: (page, y) =>
        flow.typesetter.drawLine(
          page,
          label,
          { x: MARGIN, y },
          TEXT_STYLES.label,
        ),
    });
  }
}

export function drawHeading(
  flow: PageFlow,
  content: string | ConsentSpan[],
): void {
  flow.addSpace(PARAGRAPH_GAP);
  flow.reserveHeight(HEADING_KEEP_HEIGHT);
  flow.writeParagraph(content, TEXT_STYLES.heading);
  flow.addSpace(PARAGRAPH_GAP / 2);
}

export function drawBlock(flow: PageFlow, block: ConsentBlock): void {
  const style = { ...TEXT_STYLES.body, isBold: block.bold };
  const spans = listSpans(block);
  switch (block.kind) {
    case 'heading':
      return drawHeading(flow, spans);
    case 'paragraph':
      flow.writeParagraph(spans, style);
      return flow.addSpace(PARAGRAPH_GAP);
    case 'list_item':
      flow.writeParagraph(spans, style, {
        indent: LIST_INDENT,
        drawMarker: (page, y) =>
          page.drawCircle({
            x: MARGIN + 5,
            y: y + 3.5,
            size: 1.8,
            color: TEXT_COLOR,
          }),
      });
      return flow.addSpace(PARAGRAPH_GAP / 2);
  }
}

/** Returns an upper bound of the height of `texts` as checked items under a heading. */
export function measureCheckedItems(flow: PageFlow, texts: string[]): number {
  return texts.reduce(
    (height, text) =>
      height +
      flow.measureParagraph(text, TEXT_STYLES.body, LIST_INDENT) +
      PARAGRAPH_GAP / 2,
    HEADING_KEEP_HEIGHT,
  );
}

export function drawCheckedItem(flow: PageFlow, text: string): void {
  flow.writeParagraph(text, TEXT_STYLES.body, {
    indent: LIST_INDENT,
    drawMarker: (page, y) =>
      page.drawSvgPath(CHECKED_BOX_PATH, {
        x: MARGIN,
        y: y + 9,
        borderColor: TEXT_COLOR,
        borderWidth: 1,
      }),
  });
  flow.addSpace(PARAGRAPH_GAP / 2);
}

/** Scales the strokes to fit SIGNATURE_BOX, and draws them above a rule. */
export function drawSignature(
  flow: PageFlow,
  strokes: SignatureStroke[],
): void {
  const bounds = getStrokeBounds(strokes.flat());
  const scale = Math.min(
    SIGNATURE_BOX.width / bounds.width,
    SIGNATURE_BOX.height / bounds.height,
    SIGNATURE_BOX.maxScale,
  );
  flow.addSpace(PARAGRAPH_GAP);
  flow.page.drawSvgPath(strokes.map(buildStrokePath).join(''), {
    x: MARGIN - bounds.left * scale,
    y: flow.y + bounds.top * scale,
    scale,
    borderColor: TEXT_COLOR,
    borderWidth: 1.3 / scale,
    borderLineCap: LineCapStyle.Round,
  });
  flow.addSpace(bounds.height * scale);
  drawRule(flow, SIGNATURE_BOX.width);
}
