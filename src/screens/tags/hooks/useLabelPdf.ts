import { useEffect, useRef, useState } from 'react';
import { PAPER_SIZES, type LabelSheet } from '../../../constants/labelSheets';
import type { PrintJob } from '../../../domain/labels/pagination';
import { NO_PRINTER_OFFSET } from '../../../domain/labels/sheets';
import { buildLabelFileName } from '../../../domain/tags/labelFileName';
import type { TagLabel } from '../../../domain/tags/tagLabel';
import { usePdfFiles } from '../../../hooks/usePdfFiles';
import { usePlatform } from '../../../hooks/useServices';
import type { LocalFile } from '../../../platform/FileStorage';
import { buildLabelSheetHtml } from '../../../printing/labelSheetHtml';
import { loadPrintFonts } from '../../../printing/printFonts';
import { usePrinterOffset } from './usePrinterOffset';

export interface PdfProgress {
  builtPageCount: number;
  pageCount: number;
}

interface LabelPdfControls {
  /** Null while no PDF is being made. */
  progress: PdfProgress | null;
  /** Resolves with null if it is cancelled, or if the screen closes first. */
  createLabelPdf(job: PrintJob<TagLabel>, sheet: LabelSheet): Promise<LocalFile | null>;
  cancelPdf(): void;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('The label PDF was aborted'))),
  );
}

export function useLabelPdf(): LabelPdfControls {
  const { files } = usePlatform();
  const { createPdf } = usePdfFiles();
  const [printerOffset] = usePrinterOffset();
  const [progress, setProgress] = useState<PdfProgress | null>(null);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const createLabelPdf = async (
    job: PrintJob<TagLabel>,
    sheet: LabelSheet,
  ): Promise<LocalFile | null> => {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const abortPromise = rejectOnAbort(signal);
    const waitUnlessAborted = <T>(step: Promise<T>): Promise<T> =>
      Promise.race([abortPromise, step]);
    const reportProgress = (builtPageCount: number): Promise<void> => {
      setProgress({ builtPageCount, pageCount: job.pages.length });
      return waitUnlessAborted(yieldToEventLoop());
    };

    // Cut lines need no alignment, and an offset could push them past the printable area.
    const offset = sheet.hasCutLines ? NO_PRINTER_OFFSET : printerOffset;

    try {
      await reportProgress(0);
      const fonts = await waitUnlessAborted(loadPrintFonts(files));
      const html = await buildLabelSheetHtml({
        pages: job.pages,
        sheet,
        offset,
        fonts,
        onPageBuilt: reportProgress,
      });
      const paper = PAPER_SIZES[sheet.paperSize];
      const request = {
        html,
        fileName: buildLabelFileName(job),
        pageWidthMm: paper.widthMm,
        pageHeightMm: paper.heightMm,
      };
      return await waitUnlessAborted(createPdf({ ...request, kind: 'label_sheet' }, signal));
    } catch (error) {
      if (signal.aborted) {
        return null;
      }
      throw error;
    } finally {
      setProgress(null);
    }
  };

  return { progress, createLabelPdf, cancelPdf: () => abortController.current?.abort() };
}
