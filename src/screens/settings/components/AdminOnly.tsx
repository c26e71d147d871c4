import type { ReactElement, ReactNode } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectIsAdmin } from '../../../store/selectors/session';

/** Replaces a screen whose user loses the administrator role while it is open. */
export function AdminOnly({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  if (useAppSelector(selectIsAdmin)) {
    return <>{children}</>;
  }
  return (
    <Screen title={title}>
      <EmptyState
        icon="lock-closed"
        title="For administrators"
        message="Ask an administrator of your school to do this for you."
      />
    </Screen>
  );
}
