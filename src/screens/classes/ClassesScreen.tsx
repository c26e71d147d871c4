import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export function ClassesScreen(): ReactElement {
  return (
    <Screen title="Classes" isTopLevel>
      {null}
    </Screen>
  );
}
