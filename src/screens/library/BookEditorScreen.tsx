import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export function BookEditorScreen(): ReactElement {
  return <Screen title="BookEditor">{null}</Screen>;
}
