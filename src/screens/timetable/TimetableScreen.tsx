import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export function TimetableScreen(): ReactElement {
  return (
    <Screen title="Timetable" isTopLevel>
      {null}
    </Screen>
  );
}
