import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import uniqWith from 'lodash/uniqWith';
import { getTint, lightTheme } from '../constants/theme';
import { formatWeekDay } from '../domain/calendar';
import { filterLessons, getCounterpartName } from '../domain/timetable/scope';
import { hasSameTimes, listDayPeriods } from '../domain/timetable/slots';
import type { Lesson, TimeRange, TimetableScope } from '../domain/timetable/types';
import { abbreviateName } from '../domain/timetable/wording';
import type { ClassGroup, TimeSlot } from '../types/records';
import { escapeHtml } from './escapeHtml';
import { buildHtmlDocument } from './htmlDocument';
import type { PrintFonts } from './printFonts';

const PAGE_MARGIN_MM = 10;

export interface TimetableDocument {
  /** The name of the teacher, the class or the full view. */
  title: string;
  schoolName: string;
  scope: TimetableScope;
  days: readonly number[];
  /** In time order. */
  slots: readonly TimeSlot[];
  lessons: readonly Lesson[];
  classes: readonly Pick<ClassGroup, 'id' | 'name'>[];
  /** In landscape. */
  page: { widthMm: number; heightMm: number };
}

const { colors } = lightTheme;

const CSS = `
body { color: ${colors.text}; font-size: 8.5pt; line-height: 1.2; }
section + section { break-before: page; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { break-inside: avoid; }
th, td { border: 0.2mm solid ${colors.fieldBorder}; padding: 1mm; text-align: center; overflow-wrap: break-word; }
th, b { font-weight: 700; }
b, small { display: block; }
small { font-size: 0.9em; font-weight: 500; }
col:first-child { width: 28mm; }
.title { border: none; padding: 0 0 3mm; text-align: start; font-size: 16pt; color: ${colors.primary}; }
.title small { font-size: 9pt; color: ${colors.textMuted}; }
.headings th { background: ${colors.primaryTint}; }
.break { background: ${colors.background}; color: ${colors.textMuted}; }
small bdi { display: inline-block; max-width: 100%; }
.school { font-size: 7pt; }
.school col:first-child { width: 16mm; }
.school td, .school tbody th { padding: 0.5mm; }
.spacious { font-size: 10pt; }
.spacious .period { height: 16mm; }
`;

/** The most rows that fit on one page at the spacious size. */
const MAX_SPACIOUS_ROW_COUNT = 9;

function buildLessonCell(lesson: Lesson | undefined, scope: TimetableScope): string {
  if (!lesson) {
    return '<td class="period"></td>';
  }
  const tint = getTint(lightTheme, lesson.subjectColor);
  const counterpart =
    scope.kind === 'school'
      ? abbreviateName(lesson.teacherName)
      : getCounterpartName(lesson, scope);
  const details = compact([counterpart, lesson.entry.room]);
  return `<td class="period" style="background: ${tint.background}; color: ${tint.text}">
<b dir="auto">${escapeHtml(lesson.subjectName)}</b>
<small>${details.map(text => `<bdi>${escapeHtml(text)}</bdi>`).join(' · ')}</small></td>`;
}

function formatTimes({ start, end }: TimeRange): string {
  return `${start}–${end}`;
}

interface TableContent {
  title: string;
  schoolName: string;
  className: string;
  headings: string[];
  rowsHtml: string[];
}

/** The title is in the table's head, so that it repeats on every page of a long table. */
function buildTable({ title, schoolName, className, headings, rowsHtml }: TableContent): string {
  return `<section><table class="${className}">
<colgroup><col><col span="${headings.length}"></colgroup>
<thead>
<tr><th class="title" colspan="${headings.length + 1}"><bdi>${escapeHtml(title)}</bdi>
<small><bdi>${escapeHtml(schoolName)}</bdi> · Timetable</small></th></tr>
<tr class="headings"><th></th>${headings.map(heading => `<th>${heading}</th>`).join('')}</tr>
</thead>
<tbody>${rowsHtml.map(row => `<tr>${row}</tr>`).join('')}</tbody>
</table></section>`;
}

function buildDaysTable({ title, schoolName, scope, days, ...records }: TimetableDocument): string {
  const slots = records.slots.filter(slot => days.includes(slot.day));
  const lessons = filterLessons(records.lessons, scope);
  const buildCell = (times: TimeRange, day: number): string => {
    const slot = slots.find(other => other.day === day && hasSameTimes(other, times));
    if (slot?.kind !== 'period') {
      return `<td class="break">${slot ? 'Break' : ''}</td>`;
    }
    const lesson = lessons.find(({ entry }) => entry.slotId === slot.id);
    return buildLessonCell(lesson, scope);
  };
  const rowsHtml = sortBy(uniqWith(slots, hasSameTimes), 'start', 'end').map(
    times => `<th>${formatTimes(times)}</th>${days.map(day => buildCell(times, day)).join('')}`,
  );
  const className = rowsHtml.length <= MAX_SPACIOUS_ROW_COUNT ? 'spacious' : 'compact';
  return buildTable({
    title,
    schoolName,
    className,
    headings: days.map(day => formatWeekDay(day, 'long')),
    rowsHtml,
  });
}

function buildClassesTable(timetable: TimetableDocument, day: number): string {
  const periods = listDayPeriods(timetable.slots, day);
  const rowsHtml = timetable.classes.map(({ id, name }) => {
    const lessons = filterLessons(timetable.lessons, { kind: 'class', classId: id });
    const cells = periods.map(period => {
      const lesson = lessons.find(({ entry }) => entry.slotId === period.id);
      return buildLessonCell(lesson, timetable.scope);
    });
    return `<th dir="auto">${escapeHtml(name)}</th>${cells.join('')}`;
  });
  return buildTable({
    title: `${timetable.title}: ${formatWeekDay(day, 'long')}`,
    schoolName: timetable.schoolName,
    className: 'school',
    headings: periods.map(formatTimes),
    rowsHtml,
  });
}

/** A teacher or class gets one table of days. The whole school gets a table of classes per day. */
export function buildTimetableHtml(timetable: TimetableDocument, fonts: PrintFonts): string {
  const tables =
    timetable.scope.kind === 'school'
      ? timetable.days
          .filter(day => listDayPeriods(timetable.slots, day).length > 0)
          .map(day => buildClassesTable(timetable, day))
      : [buildDaysTable(timetable)];
  return buildHtmlDocument({
    title: `${timetable.title} timetable`,
    fonts,
    page: { ...timetable.page, marginMm: PAGE_MARGIN_MM },
    css: CSS,
    bodyHtml: tables.join('\n'),
  });
}
