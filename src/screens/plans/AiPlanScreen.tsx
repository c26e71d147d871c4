import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export function AiPlanScreen(): ReactElement {
  return <Screen title="AiPlan">{null}</Screen>;
}
