import { PAPER_SIZES } from '../../constants/labelSheets';
import { getWeekDay } from '../../domain/calendar';
import { getDefaultPaperSize } from '../../domain/labels/sheets';
import { useAppStore } from '../../hooks/useAppStore';
import { usePdfSharing, type PdfSharing } from '../../hooks/usePdfSharing';
import { buildTimetableHtml } from '../../printing/timetableHtml';
import { selectClasses } from '../../store/selectors/school';
import { selectSchool } from '../../store/selectors/session';
import { selectLessons } from '../../store/selectors/timetable';
import type { TimetableView } from './useTimetableView';

export function useTimetablePdf({
  scope,
  scopeName,
  slots,
  mode,
  date,
  weekDays,
}: TimetableView): PdfSharing {
  const store = useAppStore();

  return usePdfSharing('timetablePdf', fonts => {
    const state = store.getState();
    const paper = PAPER_SIZES[getDefaultPaperSize()];
    const page = { widthMm: paper.heightMm, heightMm: paper.widthMm };
    const timetable = {
      title: scopeName,
      schoolName: selectSchool(state).name,
      scope,
      days: mode === 'week' ? weekDays : [getWeekDay(date)],
      slots,
      lessons: selectLessons(state),
      classes: selectClasses(state),
      page,
    };
    return {
      kind: 'timetable',
      html: buildTimetableHtml(timetable, fonts),
      fileName: `Timetable ${scopeName}.pdf`,
      pageWidthMm: page.widthMm,
      pageHeightMm: page.heightMm,
    };
  });
}
