import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useNow } from '../../../hooks/useNow';
import { useApi } from '../../../hooks/useServices';
import { fetchPlanQuota, type PlanQuota } from '../../../services/planRequests';
import { selectIsOnline } from '../../../store/selectors/sync';

/**
 * Null while unknown, which blocks nothing because the server enforces the limit. It reloads when
 * the screen gains focus, on reconnecting, at the reset time and when `reloadKey` changes.
 */
export function usePlanQuota(reloadKey?: unknown): PlanQuota | null {
  const api = useApi();
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const [quota, setQuota] = useState<PlanQuota | null>(null);
  const now = useNow();
  const isExpired = quota !== null && new Date(quota.resetAt) <= now;

  useEffect(() => {
    if (isFocused && isOnline) {
      fetchPlanQuota(api).then(setQuota, () => setQuota(null));
    }
  }, [api, isFocused, isOnline, isExpired, reloadKey]);

  return isExpired ? null : quota;
}
