import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export function TagEditorScreen(): ReactElement {
  return <Screen title="TagEditor">{null}</Screen>;
}
