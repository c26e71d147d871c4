import { buildLesson, buildPeriod } from '../../../test/timetableBuilders';
import { findLessonProgress } from './lessonProgress';

const first = buildLesson(buildPeriod(1, '08:00', '08:40'));
const second = buildLesson(buildPeriod(1, '09:00', '09:40'));

describe('findLessonProgress', () => {
  it.each([
    ['07:30', { status: 'next', lesson: first, startsInMin: 30 }],
    ['08:00', { status: 'current', lesson: first, remainingMin: 40, elapsedFraction: 0 }],
    ['08:10', { status: 'current', lesson: first, remainingMin: 30, elapsedFraction: 0.25 }],
    ['08:40', { status: 'next', lesson: second, startsInMin: 20 }],
    ['09:40', null],
  ])('reports the progress at %s', (time, expected) => {
    expect(findLessonProgress([first, second], time)).toEqual(expected);
  });
});
