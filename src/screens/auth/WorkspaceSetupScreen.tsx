import type { ReactElement } from 'react';
import { Logo } from '../../components/common/Logo';

export function WorkspaceSetupScreen(): ReactElement {
  return <Logo />;
}
