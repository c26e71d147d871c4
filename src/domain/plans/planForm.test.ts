import { buildBlankPlanValues, findNextSchoolDate, moveLesson, planFormSchema } from './planForm';

const LESSON = { classId: 'a', subjectId: 'b', slotId: null, date: '2027-01-11', durationMin: 45 };
const VALUES = { ...buildBlankPlanValues(LESSON), title: 'Fractions' };

describe('planFormSchema', () => {
  it.each([
    [{ durationMin: 5 }, true],
    [{ durationMin: 240 }, true],
    [{ durationMin: 4 }, false],
    [{ durationMin: 241 }, false],
    [{ title: '  ' }, false],
    [{ classId: null }, false],
  ])('with %j is valid: %s', (changes, isValid) => {
    expect(planFormSchema.safeParse({ ...VALUES, ...changes }).success).toBe(isValid);
  });
});

describe('moveLesson', () => {
  it.each([
    [{ date: '2027-01-18' }, 'period'],
    [{ durationMin: 60 }, 'period'],
    [{ date: '2027-01-12' }, null],
    [{ classId: 'c' }, null],
  ])('with %j sets slotId to %s', (changes, expected) => {
    expect(moveLesson({ ...LESSON, slotId: 'period' }, changes).slotId).toBe(expected);
  });
});

describe('findNextSchoolDate', () => {
  it.each([
    ['2027-01-15', '2027-01-15'],
    ['2027-01-16', '2027-01-18'],
  ])('on %s is %s', (today, expected) => {
    expect(findNextSchoolDate(today, [1, 2, 3, 4, 5])).toBe(expected);
  });
});
