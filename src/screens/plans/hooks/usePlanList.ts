import { useDeferredValue, useMemo, useState } from 'react';
import { type CalendarDate, toCalendarDate } from '../../../domain/calendar';
import { filterPlanViews } from '../../../domain/plans/planFilter';
import type { PlanView } from '../../../domain/plans/planView';
import { groupPlansByWeek, type PlanWeek } from '../../../domain/plans/planWeeks';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useNow } from '../../../hooks/useNow';
import { selectPlanViews } from '../../../store/selectors/plans';
import { type OwnerFilter, useOwnerFilter } from './useOwnerFilter';

interface PlanListFilter {
  query: string;
  classId: string | null;
  subjectId: string | null;
  isPastOnly: boolean;
}

export type PlanListItem =
  { type: 'week'; key: string; week: PlanWeek } | { type: 'plan'; key: string; view: PlanView };

export interface PlanList {
  items: PlanListItem[];
  today: CalendarDate;
  hasPlans: boolean;
  filter: PlanListFilter;
  ownerFilter: OwnerFilter;
  changeFilter(changes: Partial<PlanListFilter>): void;
  clearFilters(): void;
}

const EMPTY_FILTER: PlanListFilter = {
  query: '',
  classId: null,
  subjectId: null,
  isPastOnly: false,
};

function buildItems(
  views: PlanView[],
  filter: PlanListFilter,
  today: CalendarDate,
): PlanListItem[] {
  const { query, classId, subjectId, isPastOnly } = filter;
  const matches = filterPlanViews(views, {
    query,
    classIds: classId ? [classId] : [],
    subjectIds: subjectId ? [subjectId] : [],
  });
  if (matches.length === 0) {
    return [];
  }
  const { upcomingWeeks, pastWeeks } = groupPlansByWeek(matches, today);
  return (isPastOnly ? pastWeeks : [...upcomingWeeks, ...pastWeeks])
    .filter(week => week.views.length > 0 || matches.length === views.length)
    .flatMap((week): PlanListItem[] => [
      { type: 'week', key: week.weekStart, week },
      ...week.views.map(view => ({ type: 'plan' as const, key: view.plan.id, view })),
    ]);
}

export function usePlanList(): PlanList {
  const today = toCalendarDate(useNow());
  const ownerFilter = useOwnerFilter();
  const hasPlans = useAppSelector(selectPlanViews).length > 0;
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const deferredFilter = useDeferredValue(filter);
  const items = useMemo(
    () => buildItems(ownerFilter.views, deferredFilter, today),
    [ownerFilter.views, deferredFilter, today],
  );
  return {
    items,
    today,
    hasPlans,
    filter,
    ownerFilter,
    changeFilter: changes => setFilter({ ...filter, ...changes }),
    clearFilters() {
      setFilter(EMPTY_FILTER);
      ownerFilter.setOwnerId(null);
    },
  };
}
