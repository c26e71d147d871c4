import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export function PlansScreen(): ReactElement {
  return (
    <Screen title="Plans" isTopLevel>
      {null}
    </Screen>
  );
}
