import round from 'lodash/round';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';

import type { LocalFile } from '../FileStorage';
import type { PdfGenerator, PdfRequest } from '../PdfGenerator';
import { moveToTemporaryDirectory } from './localFiles';

const POINTS_PER_MM = 72 / 25.4;
// On iOS the library never settles its promise if the web view fails, which would block the queue.
const CONVERSION_TIMEOUT_MS = 60_000;

/** Android truncates to integers; a page smaller than its content would add a blank page. */
function convertMmToPoints(lengthMm: number): number {
  const points = round(lengthMm * POINTS_PER_MM, 2);
  return Platform.OS === 'android' ? Math.ceil(points) : points;
}

function rejectOnTimeout<Result>(promise: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`generatePDF timed out after ${CONVERSION_TIMEOUT_MS} ms`)),
      CONVERSION_TIMEOUT_MS,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function convertHtmlToPdf(request: PdfRequest): Promise<LocalFile> {
  const { filePath } = await rejectOnTimeout(
    generatePDF({
      html: request.html,
      width: convertMmToPoints(request.pageWidthMm),
      height: convertMmToPoints(request.pageHeightMm),
      padding: 0,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    }),
  );
  // The library's `fileName` option gets a random suffix on Android, so the file is renamed here.
  return moveToTemporaryDirectory(filePath, {
    name: request.fileName,
    mimeType: 'application/pdf',
  });
}

/** The library has one web view, so conversions are queued. */
export function createPdfGenerator(): PdfGenerator {
  let lastConversion: Promise<unknown> = Promise.resolve();
  return {
    generatePdf(request) {
      const startConversion = (): Promise<LocalFile> => convertHtmlToPdf(request);
      const conversion = lastConversion.then(startConversion, startConversion);
      lastConversion = conversion;
      return conversion;
    },
  };
}
