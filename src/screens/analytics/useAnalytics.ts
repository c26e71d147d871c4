import { useMemo } from 'react';
import type { Analytics } from '../../domain/analytics/charts';
import { computePlanFigures } from '../../domain/analytics/planFigures';
import { getPresetRange, type RangePreset } from '../../domain/analytics/ranges';
import { computeUsageFigures } from '../../domain/analytics/usageFigures';
import { toCalendarDate } from '../../domain/calendar';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { selectOutboxEvents, selectPlanSources } from '../../store/selectors/analytics';
import { selectBookCount, selectTaggedBookCount } from '../../store/selectors/books';
import { selectIsAdmin, selectSchool } from '../../store/selectors/session';
import { useUsageSnapshot, type UsageRequestState } from './useUsageSnapshot';

interface AnalyticsState {
  analytics: Analytics;
  /** Whether no range has anything to show. */
  isEmpty: boolean;
  usageRequest: UsageRequestState;
}

export function useAnalytics(preset: RangePreset): AnalyticsState {
  const today = toCalendarDate(useNow());
  const { termStart } = useAppSelector(selectSchool);
  const isSchoolWide = useAppSelector(selectIsAdmin);
  const bookCount = useAppSelector(selectBookCount);
  const taggedBookCount = useAppSelector(selectTaggedBookCount);
  const sources = useAppSelector(selectPlanSources);
  const outboxEvents = useAppSelector(selectOutboxEvents);
  const [snapshot, usageRequest] = useUsageSnapshot(today);

  const range = useMemo(() => getPresetRange(preset, today, termStart), [preset, today, termStart]);
  const plans = useMemo(() => computePlanFigures(sources, range), [sources, range]);
  const usage = useMemo(
    () => snapshot && computeUsageFigures(snapshot, outboxEvents, range),
    [snapshot, outboxEvents, range],
  );
  const recordCount = bookCount + sources.plans.length + sources.lessons.length;
  const hasUsage =
    outboxEvents.length > 0 ||
    snapshot?.weeks.some(({ counts }) => Object.values(counts).some(count => count > 0));

  return {
    analytics: { range, isSchoolWide, bookCount, taggedBookCount, plans, usage },
    isEmpty: recordCount === 0 && !hasUsage,
    usageRequest,
  };
}
