import { useRef } from 'react';
import { getWeekDay } from '../../domain/calendar';
import { useAppStore } from '../../hooks/useAppStore';
import { usePdfFiles } from '../../hooks/usePdfFiles';
import { usePlatform } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { loadPrintFonts } from '../../printing/printFonts';
import { buildTimetableHtml, TIMETABLE_PAGE } from '../../printing/timetableHtml';
import { selectClasses } from '../../store/selectors/school';
import { selectSchool } from '../../store/selectors/session';
import { selectLessons } from '../../store/selectors/timetable';
import type { TimetableView } from './useTimetableView';

/** Returns a function that opens the share sheet with a PDF of `view`. */
export function useTimetablePdf({
  scope,
  scopeName,
  slots,
  mode,
  date,
  weekDays,
}: TimetableView): () => Promise<void> {
  const store = useAppStore();
  const { files, shareSheet, crashReporter } = usePlatform();
  const { createPdf } = usePdfFiles();
  const toast = useToast();
  const isSharing = useRef(false);

  const buildHtml = async (): Promise<string> => {
    const state = store.getState();
    const timetable = {
      title: scopeName,
      schoolName: selectSchool(state).name,
      scope,
      days: mode === 'week' ? weekDays : [getWeekDay(date)],
      slots,
      lessons: selectLessons(state),
      classes: selectClasses(state),
    };
    return buildTimetableHtml(timetable, await loadPrintFonts(files));
  };

  const sharePdf = async (): Promise<void> => {
    if (isSharing.current) {
      return;
    }
    isSharing.current = true;
    try {
      const file = await createPdf({
        kind: 'timetable',
        html: await buildHtml(),
        fileName: `Timetable ${scopeName}.pdf`,
        pageWidthMm: TIMETABLE_PAGE.widthMm,
        pageHeightMm: TIMETABLE_PAGE.heightMm,
      });
      await shareSheet.shareFile(file);
    } catch (error) {
      crashReporter.recordError(error, 'timetablePdf');
      toast.showError("The PDF couldn't be made.", { label: 'Retry', onPress: sharePdf });
    } finally {
      isSharing.current = false;
    }
  };
  return sharePdf;
}
