import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export function PrintSheetScreen(): ReactElement {
  return <Screen title="PrintSheet">{null}</Screen>;
}
