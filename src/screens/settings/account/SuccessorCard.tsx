import { useRef, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { PickerSheet } from '../../../components/overlays/PickerSheet';
import { ROLE_LABELS } from '../../../domain/roles';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { selectIsLastAdmin, selectOtherMembers } from '../../../store/selectors/members';
import { selectIsOnline } from '../../../store/selectors/sync';
import type { Member } from '../../../types/records';
import { ActionCard } from '../components/ActionCard';
import { useRoleChange } from '../useRoleChange';

/** Offers the last administrator to promote a colleague. Renders nothing for anyone else. */
export function SuccessorCard({ message }: { message: string }): ReactElement | null {
  const isLastAdmin = useAppSelector(selectIsLastAdmin);
  const members = useAppSelector(selectOtherMembers);
  const isOnline = useAppSelector(selectIsOnline);
  const picker = useDisclosure();
  const roleChange = useRoleChange();
  const successor = useRef<Member | null>(null);
  if (!isLastAdmin || members.length === 0) {
    return null;
  }

  // iOS shows one modal at a time, so the confirmation waits for the picker to close.
  const promoteSuccessor = (): void => {
    if (successor.current) {
      void roleChange.run(successor.current, 'admin');
      successor.current = null;
    }
  };

  return (
    <ActionCard title="You're the only administrator" message={message}>
      <Button
        icon="swap-horizontal"
        label="Hand over the school"
        isDisabled={!isOnline}
        isLoading={roleChange.isPending}
        onPress={picker.open}
      />
      <PickerSheet
        title="New administrator"
        options={members.map(member => ({
          value: member,
          label: member.displayName,
          description: ROLE_LABELS[member.role],
        }))}
        selectedValues={[]}
        onSelect={member => (successor.current = member)}
        isOpen={picker.isOpen}
        onClose={picker.close}
        onClosed={promoteSuccessor}
      />
    </ActionCard>
  );
}
