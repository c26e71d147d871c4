import type { LocalFile } from './FileStorage';

export interface PdfRequest {
  /** A complete document. Margins come from its CSS `@page` rule. */
  html: string;
  /** Includes the `.pdf` extension. */
  fileName: string;
  pageWidthMm: number;
  pageHeightMm: number;
}

export interface PdfGenerator {
  /** Resolves with a temporary file. Concurrent calls are serialised. */
  generatePdf(request: PdfRequest): Promise<LocalFile>;
}
