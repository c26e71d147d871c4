import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export function PlanEditorScreen(): ReactElement {
  return <Screen title="PlanEditor">{null}</Screen>;
}
