import type { ReactElement } from 'react';
import { Logo } from '../../components/common/Logo';

export function SignInScreen(): ReactElement {
  return <Logo />;
}
