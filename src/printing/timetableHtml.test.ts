import { buildBreak, buildLesson, buildPeriod } from '../../test/timetableBuilders';
import { buildTimetableHtml, type TimetableDocument } from './timetableHtml';

const mondayPeriod = buildPeriod(1, '08:00', '08:45');
const tuesdayPeriod = buildPeriod(2, '08:00', '08:45');
const mathsLesson = buildLesson(mondayPeriod, { room: 'Hall' });
const artLesson = {
  ...buildLesson(tuesdayPeriod, { classId: 'class-3a', teacherId: 'teacher-tom' }),
  subjectName: 'Art',
  teacherName: 'Tom Reed',
};

function buildHtml(changes: Partial<TimetableDocument>): string {
  const timetable: TimetableDocument = {
    title: 'Maya Hart',
    schoolName: 'Riverside',
    scope: { kind: 'teacher', teacherId: 'teacher-maya' },
    days: [1, 2],
    slots: [mondayPeriod, buildBreak(1, '08:45', '09:00'), tuesdayPeriod],
    lessons: [mathsLesson, artLesson],
    classes: [
      { id: 'class-3a', name: '3A' },
      { id: 'class-4b', name: '4B' },
    ],
    page: { widthMm: 297, heightMm: 210 },
    ...changes,
  };
  return buildTimetableHtml(timetable, { fontFaceCss: '' });
}

/** Returns each table row's cells as text, joined by a vertical bar. */
function listRows(html: string): string[] {
  const rows = html.match(/<tr.*?<\/tr>/gs) ?? [];
  return rows.map(row =>
    row
      .replace(/<\/t[dh]>(?!<\/tr>)/g, '|')
      .replace(/<.*?>/g, '')
      .replace(/\n/g, ' ')
      .replace(/\| /g, '|'),
  );
}

describe('buildTimetableHtml', () => {
  it("lays out only the teacher's lessons by time and day", () => {
    expect(listRows(buildHtml({}))).toEqual([
      'Maya Hart Riverside · Timetable',
      '|Monday|Tuesday',
      '08:00–08:45|Maths 4B · Hall|',
      '08:45–09:00|Break|',
    ]);
  });

  it('lists every class for a day of the whole school', () => {
    const html = buildHtml({ title: 'Whole school', scope: { kind: 'school' }, days: [2] });

    expect(listRows(html)).toEqual([
      'Whole school: Tuesday Riverside · Timetable',
      '|08:00–08:45',
      '3A|Art T. Reed',
      '4B|',
    ]);
  });

  it("escapes users' text", () => {
    const text = '<script>';
    const lesson = {
      ...buildLesson(mondayPeriod, { room: text }),
      subjectName: text,
      teacherName: text,
    };

    const html = buildHtml({
      title: text,
      schoolName: text,
      scope: { kind: 'school' },
      lessons: [lesson],
      classes: [{ id: 'class-4b', name: text }],
    });

    expect(html).not.toContain(text);
  });
});
