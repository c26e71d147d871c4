import { useMemo } from 'react';
import { z } from 'zod';
import type { PickerOption } from '../../../components/overlays/OptionRow';
import type { PlanView } from '../../../domain/plans/planView';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalValue } from '../../../hooks/useLocalValue';
import { selectPlanViews } from '../../../store/selectors/plans';
import { selectMembers } from '../../../store/selectors/school';
import { selectIsAdmin } from '../../../store/selectors/session';

const ownerIdSchema = z.string();

export interface OwnerFilter {
  /** Empty for a user who can read only their own plans. */
  options: PickerOption<string>[];
  ownerId: string | null;
  setOwnerId(ownerId: string | null): void;
  views: PlanView[];
}

/** An administrator's choice of teacher, which the list and the export share and remember. */
export function useOwnerFilter(): OwnerFilter {
  const isAdmin = useAppSelector(selectIsAdmin);
  const members = useAppSelector(selectMembers);
  const allViews = useAppSelector(selectPlanViews);
  const [storedId, setStoredId] = useLocalValue('planOwnerId', ownerIdSchema);
  const owners = isAdmin && members.length > 1 ? members : [];
  const ownerId = owners.find(({ id }) => id === storedId)?.id ?? null;
  const views = useMemo(
    () => (ownerId ? allViews.filter(({ plan }) => plan.ownerId === ownerId) : allViews),
    [allViews, ownerId],
  );
  return {
    options: owners.map(({ id, displayName }) => ({ value: id, label: displayName })),
    ownerId,
    setOwnerId: id => setStoredId(id ?? undefined),
    views,
  };
}
