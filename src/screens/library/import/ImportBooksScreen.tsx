import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function ImportBooksScreen(): ReactElement {
  return <Screen title="ImportBooks">{null}</Screen>;
}
