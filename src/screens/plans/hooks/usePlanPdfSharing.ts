import { PAPER_SIZES } from '../../../constants/labelSheets';
import { useAppStore } from '../../../hooks/useAppStore';
import type { PdfFileRequest } from '../../../hooks/usePdfFiles';
import { usePdfSharing, type PdfSharing } from '../../../hooks/usePdfSharing';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { buildPlanExportHtml, type PlanExport } from '../../../printing/planExportHtml';
import type { PrintFonts } from '../../../printing/printFonts';
import { selectRecord } from '../../../store/selectors/records';
import { selectSchool } from '../../../store/selectors/session';

type PdfContent = Pick<PlanExport, 'views' | 'range' | 'paperSize'>;

export function usePlanPdfSharing(content: PdfContent): PdfSharing {
  const store = useAppStore();
  const { recordUsageEvent } = useRecordActions();

  const buildRequest = (fonts: PrintFonts): PdfFileRequest => {
    const state = store.getState();
    const paper = PAPER_SIZES[content.paperSize];
    const html = buildPlanExportHtml({
      ...content,
      schoolName: selectSchool(state).name,
      findBook: bookId => selectRecord(state, 'books', bookId),
      fonts,
    });
    return {
      html,
      kind: 'plan_export',
      fileName: `Lesson plans ${content.range.start} to ${content.range.end}.pdf`,
      pageWidthMm: paper.widthMm,
      pageHeightMm: paper.heightMm,
    };
  };

  return usePdfSharing('planExport', buildRequest, () => recordUsageEvent('plan_export'));
}
