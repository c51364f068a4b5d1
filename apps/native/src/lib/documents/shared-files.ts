export type SharedFile = {
  /** From `createSafeFileName`. */
  fileName: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array<ArrayBuffer>;
};

export type SharedPdf = {
  /** From `renderPrintDocument`. Images must be data URIs, since iOS omits `file://` images. */
  html: string;
  /** From `createSafeFileName`. */
  fileName: string;
};
