import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { getRecentWeeks, MAX_WEEK_COUNT } from '../../domain/analytics/ranges';
import { usageSnapshotSchema, type UsageSnapshot } from '../../domain/analytics/usageFigures';
import type { CalendarDate } from '../../domain/calendar';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useApi } from '../../hooks/useServices';
import { describeError } from '../../services/errorMessages';
import { fetchUsageSummary } from '../../services/usageRequests';
import { selectInFlightEventIds, selectOutboxEvents } from '../../store/selectors/analytics';
import { selectIsAdmin } from '../../store/selectors/session';
import { selectIsOnline } from '../../store/selectors/sync';

export interface UsageRequestState {
  isOnline: boolean;
  /** Why the last request failed. Null while offline, which the banner already reports. */
  errorMessage: string | null;
  refresh(): Promise<void>;
}

/**
 * Keeps the longest summary that the server gives, so that every range works offline. It reloads
 * on focus, on reconnecting, in a new week and when the outbox's events have been acknowledged.
 */
export function useUsageSnapshot(today: CalendarDate): [UsageSnapshot | null, UsageRequestState] {
  const api = useApi();
  const store = useAppStore();
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const isAdmin = useAppSelector(selectIsAdmin);
  const outboxEventCount = useAppSelector(state => selectOutboxEvents(state).length);
  const [snapshot, setSnapshot] = useLocalValue('usageSnapshot', usageSnapshotSchema);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const abortController = useRef<AbortController | null>(null);
  const { start } = getRecentWeeks(today, MAX_WEEK_COUNT);

  const refresh = useCallback(async () => {
    abortController.current?.abort();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setErrorMessage(null);
    try {
      const summary = await fetchUsageSummary(api, { start, weekCount: MAX_WEEK_COUNT }, signal);
      const inFlightEventIds = selectInFlightEventIds(store.getState());
      setSnapshot({ ...summary, inFlightEventIds, fetchedAt: Date.now() });
    } catch (error) {
      if (!signal.aborted) {
        setErrorMessage(describeError(error));
      }
    }
  }, [api, setSnapshot, start, store]);

  useEffect(() => {
    if (isFocused && isOnline) {
      void refresh();
    }
    return () => abortController.current?.abort();
  }, [isFocused, isOnline, isAdmin, outboxEventCount, refresh]);

  return [
    // After a change of role, the stored counts are those of the wrong people.
    snapshot?.isSchoolWide === isAdmin ? snapshot : null,
    { isOnline, errorMessage: isOnline ? errorMessage : null, refresh },
  ];
}
