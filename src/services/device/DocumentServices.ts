export interface DocumentServices {
  /** Reads a file of src/assets/pdf-fonts, which the native projects link as assets. */
  readPdfFont(fileName: string): Promise<Uint8Array>;
  appendPdfPart(form: FormData, name: string, base64Pdf: string): void;
  /** Opens the system share sheet on a temporary file, then deletes it. Cancelling is not an error. */
  sharePdf(fileName: string, pdf: Uint8Array): Promise<void>;
  /** Deletes the temporary files that a terminated process left behind. */
  deleteSharedPdfs(): Promise<void>;
}
