import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export function TemplatesScreen(): ReactElement {
  return <Screen title="Templates">{null}</Screen>;
}
