import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export function InvitesScreen(): ReactElement {
  return <Screen title="Invites">{null}</Screen>;
}
