import sortBy from 'lodash/sortBy';
import type { LessonPlan } from '../../types/records';
import type { TimeOfDay } from '../calendar';

/** A plan with its references resolved for display. */
export interface PlanView {
  plan: LessonPlan;
  className: string;
  subjectName: string;
  subjectColor: string;
  ownerName: string;
  /** The start of the period from which the plan was made. */
  startTime: TimeOfDay | null;
}

export const PLAN_STATE_LABELS: Record<LessonPlan['state'], string> = {
  draft: 'Draft',
  ready: 'Ready',
  taught: 'Taught',
};

export type SectionField = 'objectives' | 'activities' | 'assessment';

export const SECTION_LABELS: Record<SectionField, string> = {
  objectives: 'Objectives',
  activities: 'Activities',
  assessment: 'Assessment',
};

/** Sorts in teaching order. A plan without a period comes after the day's others. */
export function sortPlanViews(views: readonly PlanView[]): PlanView[] {
  return sortBy(
    views,
    ({ plan, startTime }) => `${plan.date} ${startTime ?? '24:00'} ${plan.createdAt}`,
  );
}
