import * as fontkit from '@cantoo/fontkit';
import {
  type Color,
  type PDFDocument,
  type PDFFont,
  type PDFPage,
  TextRenderingMode,
} from '@cantoo/pdf-lib';

import {
  BOLD_FONT,
  type FontFile,
  loadFont,
  REGULAR_FONT,
  selectFonts,
} from './fonts';
import type { ConsentSpan } from '../api';
import type { DocumentServices } from '../device/DocumentServices';

/** The CJK fonts ship in one weight. An outline of this fraction of the font size makes them bold. */
const SYNTHETIC_BOLD_RATIO = 0.03;
/** Offsets above the baseline, and the line's thickness, as fractions of the font size. */
const DECORATION_OFFSET_RATIOS = { underline: -0.14, strikethrough: 0.29 };
const DECORATION_THICKNESS_RATIO = 0.07;

export interface TextStyle {
  size: number;
  color: Color;
  isBold?: boolean;
}

interface TextRun {
  text: string;
  file: FontFile;
}

/** Measures and draws single lines of text, switching fonts by character. */
export class Typesetter {
  private constructor(
    private readonly fontByCharacter: Map<string, FontFile>,
    private readonly boldFile: FontFile,
    private readonly embeddedFonts: Map<FontFile, PDFFont>,
  ) {}

  /** Embeds the fonts that `texts` need. Only characters of `texts` can be drawn afterwards. */
  static async create(
    document: PDFDocument,
    documents: DocumentServices,
    texts: string[],
  ): Promise<Typesetter> {
    const { fontByCharacter } = await selectFonts(documents, texts);
    const boldFile = await loadFont(documents, BOLD_FONT);
    const embeddedFonts = new Map<FontFile, PDFFont>();
    document.registerFontkit(fontkit);
    for (const file of new Set([...fontByCharacter.values(), boldFile])) {
      // measureText adds up single characters, which ligatures and contextual forms would falsify.
      const font = await document.embedFont(file.bytes, {
        subset: true,
        features: { liga: false, clig: false, calt: false, locl: false },
      });
      embeddedFonts.set(file, font);
    }
    return new Typesetter(fontByCharacter, boldFile, embeddedFonts);
  }

  measureText(text: string, style: TextStyle): number {
    let width = 0;
    for (const character of text) {
      const { font } = this.getFontFile(character, style);
      const glyph = font.glyphForCodePoint(character.codePointAt(0) ?? 0);
      width += ((glyph?.advanceWidth ?? 0) / font.unitsPerEm) * style.size;
    }
    return width;
  }

  /** `y` is the baseline. */
  drawLine(
    page: PDFPage,
    line: string,
    { x, y }: { x: number; y: number },
    style: TextStyle,
  ): void {
    let runX = x;
    for (const { text, file } of this.splitIntoRuns(line, style)) {
      const syntheticBold = style.isBold &&
        file !== this.boldFile && {
          renderMode: TextRenderingMode.FillAndOutline,
          strokeColor: style.color,
          strokeWidth: style.size * SYNTHETIC_BOLD_RATIO,
        };
      page.drawText(text, {
        x: runX,
        y,
        font: this.embeddedFonts.get(file),
        size: style.size,
        color: style.color,
        ...syntheticBold,
      });
      runX += this.measureText(text, style);
    }
  }

  /** Draws one line whose parts have formats of their own. `y` is the baseline. */
  drawSpans(
    page: PDFPage,
    spans: ConsentSpan[],
    { x, y }: { x: number; y: number },
    style: TextStyle,
  ): void {
    let spanX = x;
    for (const span of spans) {
      const spanStyle = { ...style, isBold: style.isBold || span.bold };
      const width = this.measureText(span.text, spanStyle);
      this.drawLine(page, span.text, { x: spanX, y }, spanStyle);
      for (const decoration of ['underline', 'strikethrough'] as const) {
        if (span[decoration]) {
          const lineY = y + style.size * DECORATION_OFFSET_RATIOS[decoration];
          page.drawLine({
            start: { x: spanX, y: lineY },
            end: { x: spanX + width, y: lineY },
            thickness: style.size * DECORATION_THICKNESS_RATIO,
            color: style.color,
          });
        }
      }
      spanX += width;
    }
  }

  private getFontFile(character: string, { isBold }: TextStyle): FontFile {
    const file = this.fontByCharacter.get(character);
    if (!file) {
      const codePoint = character.codePointAt(0)?.toString(16);
      throw new Error(`No PDF font has a glyph for U+${codePoint}`);
    }
    return isBold && file.name === REGULAR_FONT ? this.boldFile : file;
  }

  private splitIntoRuns(line: string, style: TextStyle): TextRun[] {
    const runs: TextRun[] = [];
    for (const character of line) {
      const file = this.getFontFile(character, style);
      const lastRun = runs.at(-1);
      if (lastRun?.file === file) {
        lastRun.text += character;
      } else {
        runs.push({ text: character, file });
      }
    }
    return runs;
  }
}
