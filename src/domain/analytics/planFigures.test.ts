import {
  buildClass,
  buildMember,
  buildPlan,
  buildSlot,
  buildSubject,
} from '../../../test/recordBuilders';
import { buildLesson } from '../../../test/timetableBuilders';
import type { LessonPlan } from '../../types/records';
import { formatPercent } from './charts';
import {
  computePlanFigures,
  getCompletionRatio,
  type NamedCompletion,
  type PlanSources,
} from './planFigures';

const TWO_WEEKS = { start: '2027-01-04', end: '2027-01-17' };
const SECOND_WEEK = { start: '2027-01-11', end: '2027-01-17' };

function buildLessons(teacherId: string, classId: string, days: number[]) {
  return days.map(day => buildLesson(buildSlot({ day }), { teacherId, classId }));
}

function buildPlans(
  ownerId: string,
  classId: string,
  subjectId: string,
  states: Record<string, LessonPlan['state']>,
) {
  return Object.entries(states).map(([date, state]) =>
    buildPlan({ ownerId, classId, subjectId, date, state }),
  );
}

const SOURCES: PlanSources = {
  weekDays: [1, 2, 3, 4, 5, 7],
  members: [
    buildMember({ id: 'daniel', displayName: 'Daniel' }),
    buildMember({ id: 'grace', displayName: 'Grace', role: 'librarian' }),
    buildMember({ id: 'maya', displayName: 'Maya' }),
    buildMember({ id: 'priya', displayName: 'Priya' }),
  ],
  classes: ['3A', '4B', '5C'].map(name => buildClass({ id: name, name })),
  subjects: ['Art', 'English', 'Maths'].map(name => buildSubject({ id: name, name })),
  // Day 6 is not a school day.
  lessons: [...buildLessons('maya', '4B', [1]), ...buildLessons('daniel', '3A', [2, 3, 5, 6])],
  plans: [
    ...buildPlans('maya', '4B', 'English', {
      '2027-01-04': 'taught',
      '2027-01-11': 'taught',
      '2027-01-17': 'ready',
    }),
    ...buildPlans('daniel', '3A', 'Maths', {
      '2027-01-03': 'taught',
      '2027-01-10': 'taught',
      '2027-01-12': 'ready',
      '2027-01-13': 'draft',
      '2027-01-15': 'ready',
      '2027-01-18': 'ready',
    }),
    ...buildPlans('priya', '3A', 'Maths', { '2027-01-11': 'ready' }),
  ],
};

function summarizeRow(row: NamedCompletion) {
  return [row.name, row.planCount, row.periodCount, getCompletionRatio(row)];
}

describe('computePlanFigures', () => {
  it('divides each teacher’s ready and taught plans by their periods, up to 100%', () => {
    expect(computePlanFigures(SOURCES, TWO_WEEKS).byTeacher.map(summarizeRow)).toEqual([
      ['Daniel', 3, 6, 0.5],
      ['Maya', 3, 2, 1],
      ['Priya', 1, 0, null],
    ]);
  });

  it('does not let extra plans cover another teacher’s periods', () => {
    expect(computePlanFigures(SOURCES, TWO_WEEKS).completion).toEqual({
      planCount: 5,
      periodCount: 8,
    });
  });

  it('leaves a Sunday’s plan out of the week that follows', () => {
    expect(computePlanFigures(SOURCES, SECOND_WEEK).completion).toEqual({
      planCount: 3,
      periodCount: 4,
    });
  });

  it('ignores a plan on a day that is not a school day', () => {
    const plans = buildPlans('daniel', '3A', 'Maths', { '2027-01-16': 'ready' });

    expect(computePlanFigures({ ...SOURCES, plans }, SECOND_WEEK)).toMatchObject({
      completion: { planCount: 0 },
      bySubject: [],
    });
  });

  it('divides each class’s plans by its periods', () => {
    expect(computePlanFigures(SOURCES, TWO_WEEKS).byClass.map(summarizeRow)).toEqual([
      ['3A', 4, 6, 4 / 6],
      ['4B', 3, 2, 1],
      ['5C', 0, 0, null],
    ]);
  });

  it('counts plans per subject with drafts, largest first', () => {
    const { bySubject } = computePlanFigures(SOURCES, TWO_WEEKS);

    expect(bySubject.map(({ subject, planCount }) => [subject.name, planCount])).toEqual([
      ['Maths', 5],
      ['English', 3],
    ]);
  });
});

describe('formatPercent', () => {
  it.each([
    [null, '–'],
    [0, '0%'],
    [0.001, '1%'],
    [126 / 162, '78%'],
    [0.999, '99%'],
    [1, '100%'],
  ])('formats %p as %s', (ratio, expectedText) => {
    expect(formatPercent(ratio)).toBe(expectedText);
  });
});
