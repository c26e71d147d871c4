import { useEffect, useRef, useState } from 'react';
import { PAPER_SIZES } from '../../../constants/labelSheets';
import { useAppStore } from '../../../hooks/useAppStore';
import { usePdfFiles } from '../../../hooks/usePdfFiles';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { usePlatform } from '../../../hooks/useServices';
import type { LocalFile } from '../../../platform/FileStorage';
import { buildPlanExportHtml, type PlanExport } from '../../../printing/planExportHtml';
import { loadPrintFonts } from '../../../printing/printFonts';
import { selectRecord } from '../../../store/selectors/records';
import { selectSchool } from '../../../store/selectors/session';

type PdfContent = Pick<PlanExport, 'views' | 'range' | 'paperSize'>;

interface PlanPdfSharing {
  status: 'idle' | 'working' | 'failed';
  sharePdf(content: PdfContent): Promise<void>;
  /** The renderer cannot be stopped, so its file is only not shared. */
  cancelSharing(): void;
}

export function usePlanPdfSharing(): PlanPdfSharing {
  const store = useAppStore();
  const { files, shareSheet, crashReporter } = usePlatform();
  const { createPdf } = usePdfFiles();
  const { recordUsageEvent } = useRecordActions();
  const [status, setStatus] = useState<PlanPdfSharing['status']>('idle');
  const abortController = useRef<AbortController | null>(null);

  // The share sheet must not open over another screen.
  useEffect(() => () => abortController.current?.abort(), []);

  const createPlanPdf = async (content: PdfContent): Promise<LocalFile> => {
    const state = store.getState();
    const paper = PAPER_SIZES[content.paperSize];
    const html = buildPlanExportHtml({
      ...content,
      schoolName: selectSchool(state).name,
      findBook: bookId => selectRecord(state, 'books', bookId),
      fonts: await loadPrintFonts(files),
    });
    return createPdf({
      html,
      kind: 'plan_export',
      fileName: `Lesson plans ${content.range.start} to ${content.range.end}.pdf`,
      pageWidthMm: paper.widthMm,
      pageHeightMm: paper.heightMm,
    });
  };

  const sharePdf = async (content: PdfContent): Promise<void> => {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setStatus('working');
    try {
      const file = await createPlanPdf(content);
      if (!signal.aborted) {
        recordUsageEvent('plan_export');
        setStatus('idle');
        await shareSheet.shareFile(file);
      }
    } catch (error) {
      crashReporter.recordError(error, 'planExport');
      if (!signal.aborted) {
        setStatus('failed');
      }
    }
  };

  const cancelSharing = (): void => {
    abortController.current?.abort();
    setStatus('idle');
  };

  return { status, sharePdf, cancelSharing };
}
