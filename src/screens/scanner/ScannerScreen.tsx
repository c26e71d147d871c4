import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export function ScannerScreen(): ReactElement {
  return <Screen title="Scanner">{null}</Screen>;
}
