import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export function BookDetailScreen(): ReactElement {
  return <Screen title="BookDetail">{null}</Screen>;
}
