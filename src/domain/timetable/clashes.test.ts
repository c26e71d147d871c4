import { buildLesson, buildPeriod } from '../../../test/timetableBuilders';
import { describeClash, findClash, findLessonInSameRoom } from './clashes';

const lesson = buildLesson(buildPeriod(1, '08:00', '08:45'), { room: 'Hall' });
const { slotId, classId, teacherId } = lesson.entry;

describe('findClash', () => {
  it.each([
    ['teacher', { slotId, teacherId, classId: 'other' }],
    ['class', { slotId, teacherId: 'other', classId }],
    ['teacher', { slotId, teacherId, classId }],
  ])('finds a clash of the %s', (kind, candidate) => {
    expect(findClash([lesson], candidate)).toEqual({ kind, lesson });
  });

  it('ignores other slots', () => {
    expect(findClash([lesson], { slotId: 'other', teacherId, classId })).toBeNull();
  });

  it('ignores the entry that is being edited', () => {
    expect(findClash([lesson], lesson.entry)).toBeNull();
  });
});

describe('findLessonInSameRoom', () => {
  it('ignores case and surrounding spaces', () => {
    expect(findLessonInSameRoom([lesson], { slotId, room: ' hall ' })).toBe(lesson);
  });

  it('does not match two lessons without a room', () => {
    expect(findLessonInSameRoom([buildLesson(lesson.slot)], { slotId, room: '' })).toBeUndefined();
  });
});

describe('describeClash', () => {
  it.each([
    ['teacher', 'Maya Hart already teaches Maths with 4B on Monday at 08:00.'],
    ['class', '4B already has Maths with Maya Hart on Monday at 08:00.'],
  ] as const)('names the entry of a %s clash', (kind, expected) => {
    expect(describeClash(kind, lesson)).toBe(expected);
  });
});
