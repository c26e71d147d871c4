import type { PdfGenerator } from '../../../src/platform/PdfGenerator';
import { PDF_ENDPOINT_PATH } from '../protocol';
import { createLocalFile } from './localFiles';

export const pdfGenerator: PdfGenerator = {
  async generatePdf(request) {
    const response = await fetch(PDF_ENDPOINT_PATH, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(request),
    });
    if (!response.ok) {
      throw new Error(`Rendering ${request.fileName} failed: ${await response.text()}`);
    }
    return createLocalFile(await response.blob(), request.fileName, 'application/pdf');
  },
};
