import { useEffect, useRef, useState } from 'react';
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

interface TimetablePdf {
  isGenerating: boolean;
  /** Opens the share sheet with a PDF of the view. */
  sharePdf(): Promise<void>;
  cancelSharing(): void;
}

export function useTimetablePdf({
  scope,
  scopeName,
  slots,
  mode,
  date,
  weekDays,
}: TimetableView): TimetablePdf {
  const store = useAppStore();
  const { files, shareSheet, crashReporter } = usePlatform();
  const { createPdf } = usePdfFiles();
  const toast = useToast();
  const [isGenerating, setIsGenerating] = useState(false);
  const abortController = useRef<AbortController | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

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

  const cancelSharing = (): void => {
    abortController.current?.abort();
    setIsGenerating(false);
  };
  const sharePdf = async (): Promise<void> => {
    cancelSharing();
    const controller = new AbortController();
    abortController.current = controller;
    setIsGenerating(true);
    try {
      const file = await createPdf({
        kind: 'timetable',
        html: await buildHtml(),
        fileName: `Timetable ${scopeName}.pdf`,
        pageWidthMm: TIMETABLE_PAGE.widthMm,
        pageHeightMm: TIMETABLE_PAGE.heightMm,
      });
      if (!controller.signal.aborted) {
        setIsGenerating(false);
        await shareSheet.shareFile(file);
      }
    } catch (error) {
      crashReporter.recordError(error, 'timetablePdf');
      setIsGenerating(false);
      toast.showError("The PDF couldn't be made.", { label: 'Retry', onPress: sharePdf });
    }
  };
  return { isGenerating, sharePdf, cancelSharing };
}
