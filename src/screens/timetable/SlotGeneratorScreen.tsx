import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export function SlotGeneratorScreen(): ReactElement {
  return <Screen title="SlotGenerator">{null}</Screen>;
}
