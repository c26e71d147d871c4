import type { ReactElement } from 'react';
import type { ScreenProps } from '../../types/navigation';
import { DeleteAccountButton } from '../settings/account/DeleteAccountButton';
import { DELETED_PERSONAL_DATA } from '../settings/account/deletedData';
import { ExportCard } from '../settings/account/ExportCard';
import { ConnectionNotice } from '../settings/components/ConnectionNotice';
import { ConsequenceList } from '../settings/components/ConsequenceList';
import { AuthLayout } from './AuthLayout';

/** Delete my data for a user without a school, who has no Settings. */
export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  return (
    <AuthLayout
      title="Delete my data"
      subtitle="This is what goes, for good."
      link={{ prompt: 'Changed your mind?', label: 'Go back', onPress: () => navigation.goBack() }}
    >
      <ConnectionNotice purpose="download or delete your data" />
      <ConsequenceList items={DELETED_PERSONAL_DATA} />
      <ExportCard />
      <DeleteAccountButton />
    </AuthLayout>
  );
}
