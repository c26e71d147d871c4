import type { PlanView } from '../src/domain/plans/planView';
import type { LessonPlan } from '../src/types/records';
import { buildPlan } from './recordBuilders';

/** The plan's class and subject ids double as their names. */
export function buildPlanView(overrides: Partial<LessonPlan> = {}): PlanView {
  const plan = buildPlan({ classId: '4B', subjectId: 'Maths', date: '2027-01-11', ...overrides });
  return {
    plan,
    className: plan.classId,
    subjectName: plan.subjectId,
    subjectColor: '#0369A1',
    ownerName: 'Maya Hart',
    startTime: null,
  };
}
