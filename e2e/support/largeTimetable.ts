import { addMember, createSchool, signUpUser, type TestUser } from '../../dev/api/accounts';
import { createPeriods } from '../../dev/api/timetable';
import { subjectColors } from '../../src/constants/theme';
import { WEEK_DAYS } from '../../src/domain/calendar';

const CLASS_COUNT = 30;
const ENTRY_COUNT = 1200;
const FIRST_NAMES = [
  'Amelia',
  'Bartholomew',
  'Chen',
  'Dara',
  'Émilie',
  'Farid',
  'Gita',
  'Hugo',
  'Ines',
];
const LAST_NAMES = ['Adams', 'Featherstonehaugh-Williams', 'Kim', 'Novak', 'Okoye'];
const SUBJECT_NAMES = [
  'English',
  'Mathematics',
  'Science',
  'History',
  'Art',
  'Design and Technology',
  'PE',
];
/** Twelve periods and two breaks. */
const LONG_DAY = {
  dayStart: '07:30',
  dayEnd: '17:30',
  periodMin: 45,
  breaks: [
    { start: '09:45', durationMin: 15 },
    { start: '12:15', durationMin: 45 },
  ],
};

/** Creates a school of 30 classes, 45 teachers and 1,200 entries, on seven days of 14 slots. */
export async function createLargeTimetable(
  apiUrl: string,
): Promise<{ admin: TestUser; teacher: TestUser }> {
  const admin = await signUpUser(apiUrl, { displayName: 'Helen Brooks' });
  await createSchool(admin, { name: 'Northgate Academy', weekDays: [...WEEK_DAYS] });
  const names = FIRST_NAMES.flatMap(first => LAST_NAMES.map(last => `${first} ${last}`));
  const teachers: TestUser[] = [];
  for (const displayName of names) {
    teachers.push(await addMember(admin, { role: 'teacher', displayName }));
  }
  const subjects = await Promise.all(
    SUBJECT_NAMES.map((name, index) =>
      admin.api.saveRecord('subjects', { name, colour: subjectColors[index] }),
    ),
  );
  const classes = await Promise.all(
    Array.from({ length: CLASS_COUNT }, (_, index) =>
      admin.api.saveRecord('classes', {
        name: `${7 + Math.floor(index / 5)}${'ABCDE'[index % 5]}`,
      }),
    ),
  );
  const periods = await createPeriods(admin, WEEK_DAYS, LONG_DAY);
  const entries = periods.flatMap((period, periodIndex) =>
    classes
      .map((classGroup, classIndex) => {
        const teacherIndex = (classIndex + periodIndex * 4) % teachers.length;
        return {
          slotId: period.id,
          classId: classGroup.id,
          subjectId: subjects[teacherIndex % subjects.length].id,
          teacherId: teachers[teacherIndex].userId,
          room: `Room ${teacherIndex + 1}`,
        };
      })
      .filter((_entry, classIndex) => periodIndex < 3 || (classIndex * 3 + periodIndex) % 11 < 6),
  );
  await admin.api.saveRecords('entries', entries.slice(0, ENTRY_COUNT));
  return { admin, teacher: teachers[0] };
}
