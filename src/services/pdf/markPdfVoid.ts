import * as fontkit from '@cantoo/fontkit';
import {
  colorString,
  PDFDocument,
  type PDFFont,
  type PDFPage,
  radians,
} from '@cantoo/pdf-lib';

import { BOLD_FONT, loadFont } from './fonts';
import { i18n } from '../../i18n';
import { colors } from '../../styles';
import type { DocumentServices } from '../device/DocumentServices';

const STAMP_COLOR = colorString(colors.error).rgb;

interface StampLine {
  text: string;
  /** The text's width, as a fraction of the page's diagonal. */
  widthRatio: number;
  /** The baseline's distance below the diagonal, in units of the font size. */
  offsetRatio: number;
  opacity: number;
}

/** Centres `text` along the diagonal, which suits a page of any size or rotation. */
function drawStampLine(
  page: PDFPage,
  font: PDFFont,
  { text, widthRatio, offsetRatio, opacity }: StampLine,
): void {
  const box = page.getCropBox();
  const angle = Math.atan2(box.height, box.width);
  const width = Math.hypot(box.width, box.height) * widthRatio;
  const size = width / font.widthOfTextAtSize(text, 1);
  const offset = size * offsetRatio;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  page.drawText(text, {
    x: box.x + (box.width - width * cos) / 2 + offset * sin,
    y: box.y + (box.height - width * sin) / 2 - offset * cos,
    rotate: radians(angle),
    font,
    size,
    color: STAMP_COLOR,
    opacity,
  });
}

/** Returns a copy of `pdf` with a translucent stamp across every page. Rejects if `pdf` cannot be parsed. */
export async function markPdfVoid(
  documents: DocumentServices,
  pdf: Uint8Array,
  caption: string,
): Promise<Uint8Array> {
  // The empty password opens a file that the desktop program protected against editing only.
  const document = await PDFDocument.load(pdf, { password: '' });
  document.registerFontkit(fontkit);
  const { bytes } = await loadFont(documents, BOLD_FONT);
  const font = await document.embedFont(bytes, { subset: true });
  const lines: StampLine[] = [
    {
      text: i18n.t('consent.void.stamp'),
      widthRatio: 0.55,
      offsetRatio: 0.2,
      opacity: 0.3,
    },
    { text: caption, widthRatio: 0.45, offsetRatio: 3, opacity: 0.6 },
  ];
  for (const page of document.getPages()) {
    lines.forEach(line => drawStampLine(page, font, line));
  }
  return document.save({ objectsPerTick: Infinity });
}
