export type SharedFile = {
  /** From `createSafeFileName`. */
  fileName: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array<ArrayBuffer>;
};

export type SharedPdf = {
  /** From `renderPrintDocument`. Image URIs come from `getPrintImageUri`, or are data URIs. */
  html: string;
  /** From `createSafeFileName`. */
  fileName: string;
};
