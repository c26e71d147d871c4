import type { ReactElement } from 'react';
import { Notice } from '../../../components/common/Notice';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectIsOnline } from '../../../store/selectors/sync';

/** Shows while offline. `purpose` completes "Connect to the internet to …". */
export function ConnectionNotice({ purpose }: { purpose: string }): ReactElement | null {
  if (useAppSelector(selectIsOnline)) {
    return null;
  }
  return <Notice tone="warning" message={`Connect to the internet to ${purpose}.`} />;
}
