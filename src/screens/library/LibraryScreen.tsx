import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export function LibraryScreen(): ReactElement {
  return (
    <Screen title="Library" isTopLevel>
      {null}
    </Screen>
  );
}
