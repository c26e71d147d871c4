import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export function ExportPlansScreen(): ReactElement {
  return <Screen title="ExportPlans">{null}</Screen>;
}
