import type { ConsentPdfContent } from './buildConsentPdf';
import type { DocumentServices } from '../device/DocumentServices';

// pdf-lib and fontkit are slow to evaluate, so these functions load them on first use.

export async function buildConsentPdf(
  documents: DocumentServices,
  content: ConsentPdfContent,
): Promise<Uint8Array> {
  const builder = await import('./buildConsentPdf');
  return builder.buildConsentPdf(documents, content);
}

export async function markPdfVoid(
  documents: DocumentServices,
  pdf: Uint8Array,
  caption: string,
): Promise<Uint8Array> {
  const marker = await import('./markPdfVoid');
  return marker.markPdfVoid(documents, pdf, caption);
}

/** Returns each distinct character of `texts` that no PDF font can print. */
export async function findUnprintableCharacters(
  documents: DocumentServices,
  texts: string[],
): Promise<string[]> {
  const { selectFonts } = await import('./fonts');
  return (await selectFonts(documents, texts)).unprintableCharacters;
}

export { listPrintedTexts } from './printedText';
export { createPlainSpan, sliceSpans } from './spans';
