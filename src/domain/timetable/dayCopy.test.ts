import { buildLesson, buildPeriod } from '../../../test/timetableBuilders';
import { buildDayCopy, type DayCopy } from './dayCopy';
import type { Lesson } from './types';

const mondayFirst = buildPeriod(1, '08:00', '08:45');
const mondaySecond = buildPeriod(1, '08:45', '09:30');
const fridayFirst = buildPeriod(5, '09:00', '09:40');

function copyMondayToFriday(lessons: Lesson[]): DayCopy {
  return buildDayCopy({
    slots: [mondayFirst, mondaySecond, fridayFirst],
    lessons,
    scope: { kind: 'class', classId: 'class-4b' },
    sourceDay: 1,
    targetDay: 5,
  });
}

describe('buildDayCopy', () => {
  it('matches periods by their index, whatever their times', () => {
    const { entries } = copyMondayToFriday([buildLesson(mondayFirst, { room: 'Hall' })]);

    expect(entries).toMatchObject([{ slotId: fridayFirst.id, classId: 'class-4b', room: 'Hall' }]);
  });

  it('copies only the lessons in scope', () => {
    expect(copyMondayToFriday([buildLesson(mondayFirst, { classId: 'other' })]).entries).toEqual(
      [],
    );
  });

  it('skips a lesson whose teacher is busy with a class out of scope', () => {
    const lessons = [buildLesson(mondayFirst), buildLesson(fridayFirst, { classId: 'other' })];

    expect(copyMondayToFriday(lessons)).toEqual({ entries: [], clashCount: 1, unmatchedCount: 0 });
  });

  it('skips a lesson whose period the target day lacks', () => {
    const copy = copyMondayToFriday([buildLesson(mondaySecond)]);

    expect(copy).toEqual({ entries: [], clashCount: 0, unmatchedCount: 1 });
  });
});
