import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export function RecentFilesScreen(): ReactElement {
  return (
    <Screen title="RecentFiles" isTopLevel>
      {null}
    </Screen>
  );
}
