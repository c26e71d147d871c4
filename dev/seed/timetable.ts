import type { DaySettings } from '../../src/domain/timetable/slotGeneration';
import type { TestUser } from '../api/accounts';
import type { Schemas } from '../api/ApiClient';
import { createPeriods } from '../api/timetable';
import type { Classes, ClassName } from './classes';
import type { Staff } from './school';
import type { SubjectName, Subjects } from './subjects';

export interface SeededTimetable {
  /** In order of day and time. */
  periods: Schemas['GeneratedSlot'][];
  entries: Schemas['EntryRecord'][];
}

const SCHOOL_DAY: DaySettings = {
  dayStart: '08:00',
  dayEnd: '14:30',
  periodMin: 45,
  breaks: [
    { start: '10:15', durationMin: 15 },
    { start: '12:00', durationMin: 60 },
  ],
};

/** A row per weekday and a column per period. Each teacher starts it at another index. */
const WEEK_PATTERN: (SubjectName | null)[] = [
  ...(['Maths', 'English', null, 'History', 'Science', 'Geography', null] as const),
  ...([null, 'Music', 'Science', 'English', 'Art', 'Maths', null] as const),
  ...(['English', 'Maths', 'History', null, 'Music', 'Art', 'Science'] as const),
  ...(['Maths', null, 'English', 'Science', 'Art', null, 'English'] as const),
  ...(['English', 'Maths', 'Science', 'Geography', null, 'History', null] as const),
];

const SPECIALIST_ROOMS: Partial<Record<SubjectName, string>> = { Art: 'Studio', Music: 'Hall' };

export async function seedTimetable(
  staff: Staff,
  classes: Classes,
  subjects: Subjects,
): Promise<SeededTimetable> {
  const periods = await createPeriods(staff.admin, [1, 2, 3, 4, 5], SCHOOL_DAY);

  /** The teacher takes `secondClass` in every fourth period, and `mainClass` otherwise. */
  const buildWeek = (
    teacher: TestUser,
    [mainClass, secondClass = mainClass]: [ClassName, ClassName?],
    room: string,
    patternOffset: number,
  ): Schemas['EntryEdit'][] =>
    periods.flatMap((period, index) => {
      const subjectName = WEEK_PATTERN[(index + patternOffset) % WEEK_PATTERN.length];
      if (!subjectName) {
        return [];
      }
      return {
        slotId: period.id,
        classId: classes[index % 4 === 3 ? secondClass : mainClass].id,
        subjectId: subjects[subjectName].id,
        teacherId: teacher.userId,
        room: SPECIALIST_ROOMS[subjectName] ?? room,
      };
    });

  const entries = await staff.admin.api.saveRecords('entries', [
    ...buildWeek(staff.maya, ['4B', '3A'], 'Room 12', 0),
    ...buildWeek(staff.priya, ['1A', '2A'], 'Room 3', 2),
    ...buildWeek(staff.daniel, ['5A'], 'Room 14', 15),
    ...buildWeek(staff.tomas, ['6A'], 'Room 16', 20),
  ]);
  return { periods, entries };
}
