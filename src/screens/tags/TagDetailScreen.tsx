import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export function TagDetailScreen(): ReactElement {
  return <Screen title="TagDetail">{null}</Screen>;
}
