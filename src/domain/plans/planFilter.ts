import type { LessonPlan } from '../../types/records';
import { matchesSearchTerms, normalizeSearchText, splitSearchTerms } from '../text';
import type { PlanView } from './planView';
import { extractPlainText } from './richText';

/** An empty list or query matches every plan. */
export interface PlanFilter {
  classIds: readonly string[];
  subjectIds: readonly string[];
  query?: string;
}

// Records are immutable, so a plan's key stays valid for as long as the object exists.
const searchKeys = new WeakMap<LessonPlan, string>();

function getSearchKey(plan: LessonPlan): string {
  let searchKey = searchKeys.get(plan);
  if (searchKey === undefined) {
    const text = extractPlainText(`${plan.objectives} ${plan.activities} ${plan.assessment}`);
    searchKey = normalizeSearchText(`${plan.title} ${text}`);
    searchKeys.set(plan, searchKey);
  }
  return searchKey;
}

function matchesTerms({ plan, className, subjectName }: PlanView, terms: string[]): boolean {
  const names = normalizeSearchText(`${className} ${subjectName}`);
  const remainingTerms = terms.filter(term => !names.includes(term));
  return matchesSearchTerms(getSearchKey(plan), remainingTerms);
}

export function filterPlanViews(
  views: readonly PlanView[],
  { classIds, subjectIds, query = '' }: PlanFilter,
): PlanView[] {
  const terms = splitSearchTerms(query);
  return views.filter(
    view =>
      (classIds.length === 0 || classIds.includes(view.plan.classId)) &&
      (subjectIds.length === 0 || subjectIds.includes(view.plan.subjectId)) &&
      (terms.length === 0 || matchesTerms(view, terms)),
  );
}
