import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { Footer } from '../../../components/layout/Footer';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { NotFoundState } from '../../../components/states/NotFoundState';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { usePendingAction } from '../../../hooks/usePendingAction';
import { useRecord } from '../../../hooks/useRecord';
import { useApi } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { requestMemberRemoval } from '../../../services/memberRequests';
import { selectIsOnline } from '../../../store/selectors/sync';
import { synchronize } from '../../../store/sync/syncActions';
import type { ScreenProps } from '../../../types/navigation';
import type { Member } from '../../../types/records';
import { AdminOnly } from '../components/AdminOnly';
import { ConnectionNotice } from '../components/ConnectionNotice';
import { ConsequenceList, type Consequence } from '../components/ConsequenceList';
import { ReassignmentField } from '../components/ReassignmentField';
import { MemberHeading } from './MemberHeading';

const TITLE = 'Remove from school';

const CONSEQUENCES: Consequence[] = [
  {
    icon: 'phone-portrait',
    title: 'They lose access at once',
    subtitle: "The school's data and any unsent work are cleared from their phones",
  },
  {
    icon: 'document-text',
    title: 'Their plans, books and tags stay',
    subtitle: 'Plans and tags go only if they delete their data',
    isKept: true,
  },
];

export function RemoveMemberScreen({
  navigation,
  route,
}: ScreenProps<'RemoveMember'>): ReactElement {
  const api = useApi();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const member = useRecord('members', route.params.memberId);
  const isOnline = useAppSelector(selectIsOnline);
  const [reassignTo, setReassignTo] = useState<string | null>(null);

  const removal = usePendingAction(async ({ id, displayName }: Member) => {
    // Timetable edits in the outbox can give this member more lessons, or fewer.
    await dispatch(synchronize());
    await requestMemberRemoval(api, id, { reassignTo });
    toast.showSuccess(`${displayName} removed`);
    navigation.popTo('Members');
    await dispatch(synchronize());
  });

  const footer = member && (
    <Footer>
      <Button
        variant="danger"
        label="Remove member"
        isDisabled={!isOnline}
        isLoading={removal.isPending}
        onPress={() => removal.run(member)}
      />
    </Footer>
  );

  return (
    <AdminOnly title={TITLE}>
      <Screen title={TITLE} footer={footer}>
        {member ? (
          <ScrollContent>
            <MemberHeading member={member} />
            <ConnectionNotice purpose="remove a member" />
            <ConsequenceList items={CONSEQUENCES} />
            <ReassignmentField memberId={member.id} value={reassignTo} onChange={setReassignTo} />
          </ScrollContent>
        ) : (
          <NotFoundState noun="member" />
        )}
      </Screen>
    </AdminOnly>
  );
}
