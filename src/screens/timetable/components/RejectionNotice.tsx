import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/common/Notice';
import { useAppSelector } from '../../../hooks/useAppStore';
import { describeErrorCode } from '../../../services/errorMessages';
import { selectFailures } from '../../../store/selectors/sync';
import { selectClashMessage } from '../../../store/selectors/timetable';
import type { RootState } from '../../../store/types';

function selectLatestRejection(state: RootState): string | undefined {
  const failure = selectFailures(state)
    .filter(({ resource }) => resource === 'entries' || resource === 'slots')
    .at(-1);
  return (
    failure && (selectClashMessage(state, failure.error) ?? describeErrorCode(failure.error.code))
  );
}

/** Explains why an edit vanished from the grid after the server refused it. */
export function RejectionNotice(): ReactElement | null {
  const navigation = useNavigation();
  const reason = useAppSelector(selectLatestRejection);
  if (!reason) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={`A change wasn't saved. ${reason}`}
      action={{ label: 'Review', onPress: () => navigation.navigate('SyncStatus') }}
    />
  );
}
