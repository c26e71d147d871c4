import type { ReactElement } from 'react';
import { Notice } from '../../../../components/common/Notice';
import { useAppSelector } from '../../../../hooks/useAppStore';
import { selectIsOnline } from '../../../../store/selectors/sync';

export function OfflineNotice(): ReactElement | null {
  return useAppSelector(selectIsOnline) ? null : (
    <Notice message="Importing needs a connection. Until then, you can scan or type books in." />
  );
}
