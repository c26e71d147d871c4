import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const MM_PER_INCH = 25.4;
const POINTS_PER_INCH = 72;
const DECODE_DPI = 300;

export interface PdfPage {
  widthMm: number;
  heightMm: number;
  text: string;
}

export interface PdfCode {
  pageIndex: number;
  /** A zxing format name: `QRCode`, `EAN13` or `Code128`. */
  format: string;
  text: string;
  /** From the page's top left corner. */
  centerXMm: number;
  centerYMm: number;
}

// The decoder would otherwise download its WebAssembly from a CDN.
const wasmFile = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer } });

/** Text is in visual order for right-to-left scripts, and a missing glyph reads as `\0`. */
export async function readPdfPages(pdf: Uint8Array): Promise<PdfPage[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  // pdf.js takes ownership of its input, so it gets a copy.
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  const pages: PdfPage[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: MM_PER_INCH / POINTS_PER_INCH });
    const { items } = await page.getTextContent();
    const text = items
      .map(item => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
      .join('');
    pages.push({ widthMm: width, heightMm: height, text });
  }
  await document.destroy();
  return pages;
}

export async function readPdfText(pdf: Uint8Array): Promise<string> {
  const pages = await readPdfPages(pdf);
  return pages.map(page => page.text).join('\n');
}

/** Renders each page at 300 dpi and returns the codes that decode, in page order. */
export async function decodePdfCodes(pdf: Uint8Array): Promise<PdfCode[]> {
  const { pdf: renderPdf } = await import('pdf-to-img');
  const document = await renderPdf(Buffer.from(pdf), { scale: DECODE_DPI / POINTS_PER_INCH });
  const mmPerPixel = MM_PER_INCH / DECODE_DPI;
  const codes: PdfCode[] = [];
  for (let pageIndex = 0; pageIndex < document.length; pageIndex++) {
    const results = await readBarcodes(await document.getPage(pageIndex + 1), {
      formats: ['QRCode', 'EAN13', 'Code128'],
      tryDownscale: false,
    });
    for (const { format, text, position } of results.filter(result => result.isValid)) {
      codes.push({
        pageIndex,
        format,
        text,
        centerXMm: ((position.topLeft.x + position.bottomRight.x) / 2) * mmPerPixel,
        centerYMm: ((position.topLeft.y + position.bottomRight.y) / 2) * mmPerPixel,
      });
    }
  }
  return codes;
}
