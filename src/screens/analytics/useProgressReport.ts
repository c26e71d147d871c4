import { PAPER_SIZES } from '../../constants/labelSheets';
import type { Analytics } from '../../domain/analytics/charts';
import { toCalendarDate } from '../../domain/calendar';
import { getDefaultPaperSize } from '../../domain/labels/sheets';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePdfSharing, type PdfSharing } from '../../hooks/usePdfSharing';
import { buildProgressReportHtml } from '../../printing/progressReportHtml';
import { selectCurrentMember, selectSchool } from '../../store/selectors/session';

export function useProgressReport(analytics: Analytics): PdfSharing {
  const { name: schoolName } = useAppSelector(selectSchool);
  const { displayName: authorName } = useAppSelector(selectCurrentMember);

  return usePdfSharing('progressReport', fonts => {
    const paper = PAPER_SIZES[getDefaultPaperSize()];
    const date = toCalendarDate(new Date());
    return {
      kind: 'progress_report',
      html: buildProgressReportHtml({ analytics, schoolName, authorName, date, paper, fonts }),
      fileName: `Progress report ${analytics.range.start} to ${analytics.range.end}.pdf`,
      pageWidthMm: paper.widthMm,
      pageHeightMm: paper.heightMm,
    };
  });
}
