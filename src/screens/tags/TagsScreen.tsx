import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export function TagsScreen(): ReactElement {
  return (
    <Screen title="Tags" isTopLevel>
      {null}
    </Screen>
  );
}
