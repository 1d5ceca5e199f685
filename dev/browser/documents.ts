import { base64 } from '@scure/base';

import type { DocumentServices } from '../../src/services/device/DocumentServices';

function toPdfBlob(pdf: Uint8Array): Blob {
  return new Blob([new Uint8Array(pdf)], { type: 'application/pdf' });
}

/** A download stands in for the share sheet. */
export const browserDocuments: DocumentServices = {
  async readPdfFont(fileName) {
    const url = new URL(
      `../../src/assets/pdf-fonts/${fileName}`,
      import.meta.url,
    );
    return (await fetch(url)).bytes();
  },
  appendPdfPart: (form, name, base64Pdf) =>
    form.append(name, toPdfBlob(base64.decode(base64Pdf)), 'consent.pdf'),
  async sharePdf(fileName, pdf) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(toPdfBlob(pdf));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  async deleteSharedPdfs() {},
};
