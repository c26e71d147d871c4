import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectIsAdmin } from '../../../store/selectors/session';

/** Replaces an editing screen whose user loses the administrator's role while it is open. */
export function AdminOnly({ children }: { children: ReactElement }): ReactElement {
  if (useAppSelector(selectIsAdmin)) {
    return children;
  }
  return (
    <Screen title="Timetable">
      <EmptyState
        icon="lock-closed"
        title="For administrators"
        message="Only an administrator can change the timetable."
      />
    </Screen>
  );
}
