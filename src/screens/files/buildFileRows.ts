import groupBy from 'lodash/groupBy';
import {
  addCalendarDays,
  formatCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '../../domain/calendar';
import type { MediaFile } from '../../store/uploads/mediaFile';

export type FileRow =
  { type: 'heading'; key: string; title: string } | { type: 'file'; key: string; file: MediaFile };

function formatDayHeading(date: CalendarDate, today: CalendarDate): string {
  if (date === today) {
    return 'Today';
  }
  return date === addCalendarDays(today, -1)
    ? 'Yesterday'
    : formatCalendarDate(date, 'EEEE d MMMM');
}

/** Puts a heading before each day's files, and keeps the order of `files`. */
export function buildFileRows(files: readonly MediaFile[], today: CalendarDate): FileRow[] {
  const filesByDate = groupBy(files, file => toCalendarDate(new Date(file.createdAt)));
  return Object.entries(filesByDate).flatMap(([date, dayFiles]): FileRow[] => [
    { type: 'heading', key: date, title: formatDayHeading(date, today) },
    ...dayFiles.map((file): FileRow => ({ type: 'file', key: file.id, file })),
  ]);
}
