import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { DocumentServices } from '../../src/services/device/DocumentServices';

const FONT_DIRECTORY = join(__dirname, '../../src/assets/pdf-fonts');

/** Reads the real fonts, so tests build real PDFs. */
export function createFakeDocuments(): DocumentServices {
  return {
    readPdfFont: jest.fn(
      async fileName =>
        new Uint8Array(readFileSync(join(FONT_DIRECTORY, fileName))),
    ),
    appendPdfPart: (form, name, base64Pdf) => form.append(name, base64Pdf),
    sharePdf: jest.fn(async () => {}),
    deleteSharedPdfs: jest.fn(async () => {}),
  };
}
