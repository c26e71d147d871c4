import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export function ClassDetailScreen(): ReactElement {
  return <Screen title="ClassDetail">{null}</Screen>;
}
