import { create as parseFont, type Font } from '@cantoo/fontkit';

import { toPrintedText } from './printedText';
import type { DocumentServices } from '../device/DocumentServices';

export const REGULAR_FONT = 'NotoSans-Regular.ttf';
export const BOLD_FONT = 'NotoSans-Bold.ttf';
const CHINESE_FONT = 'NotoSansSC-Regular.ttf';
const JAPANESE_FONT = 'NotoSansJP-Regular.ttf';
const KOREAN_FONT = 'NotoSansKR-Regular.ttf';

const HANGUL = /\p{Script=Hangul}/u;
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
const CJK_OR_SYMBOL =
  /[\p{Script=Han}\p{Script=Hangul}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Bopomofo}\u2000-\u33ff\ufe10-\ufe6f\uff00-\uffef]/u;
/** Noto Sans has these glyphs, but pdf-lib does not position them correctly. */
const COMPLEX_SCRIPT = /\p{Script=Devanagari}/u;

export interface FontFile {
  name: string;
  bytes: Uint8Array;
  font: Font;
}

export interface FontSelection {
  fontByCharacter: Map<string, FontFile>;
  unprintableCharacters: string[];
}

/** A CJK font takes seconds to read on a device, so a loaded font is kept. */
const caches = new WeakMap<DocumentServices, Map<string, FontFile>>();

export async function loadFont(
  documents: DocumentServices,
  name: string,
): Promise<FontFile> {
  const cache = caches.get(documents) ?? new Map<string, FontFile>();
  caches.set(documents, cache);
  let file = cache.get(name);
  if (!file) {
    const bytes = await documents.readPdfFont(name);
    const font = parseFont(bytes);
    if ('fonts' in font) {
      throw new Error(`${name} is a font collection; expected a single font`);
    }
    file = { name, bytes, font };
    cache.set(name, file);
  }
  return file;
}

/** Han characters have regional forms, so the font of the text's own language comes first. */
function listCandidateFonts(character: string, text: string): string[] {
  if (COMPLEX_SCRIPT.test(character)) {
    return [];
  }
  if (!CJK_OR_SYMBOL.test(character)) {
    return [REGULAR_FONT];
  }
  if (KANA.test(text) && !HANGUL.test(character)) {
    return [REGULAR_FONT, JAPANESE_FONT, CHINESE_FONT, KOREAN_FONT];
  }
  return HANGUL.test(text)
    ? [REGULAR_FONT, KOREAN_FONT, CHINESE_FONT, JAPANESE_FONT]
    : [REGULAR_FONT, CHINESE_FONT, JAPANESE_FONT, KOREAN_FONT];
}

async function findFont(
  documents: DocumentServices,
  character: string,
  candidateNames: string[],
): Promise<FontFile | undefined> {
  for (const name of candidateNames) {
    const file = await loadFont(documents, name);
    if (file.font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) {
      return file;
    }
  }
  return undefined;
}

/** Chooses a font for each character of `texts`, reading only the fonts that it must try. */
export async function selectFonts(
  documents: DocumentServices,
  texts: string[],
): Promise<FontSelection> {
  const characters = new Set(texts.map(toPrintedText).join(' '));
  characters.delete('\n');
  const distinctText = [...characters].join('');
  const selection: FontSelection = {
    fontByCharacter: new Map(),
    unprintableCharacters: [],
  };
  for (const character of characters) {
    const candidateNames = listCandidateFonts(character, distinctText);
    const file = await findFont(documents, character, candidateNames);
    if (file) {
      selection.fontByCharacter.set(character, file);
    } else {
      selection.unprintableCharacters.push(character);
    }
  }
  return selection;
}
