import { ROLE_LABELS } from '../../domain/roles';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { usePendingAction, type PendingAction } from '../../hooks/usePendingAction';
import { useApi } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { requestRoleChange } from '../../services/memberRequests';
import { synchronize } from '../../store/sync/syncActions';
import type { Member, Role } from '../../types/records';

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  admin: "Manages members and the timetable, and reads everyone's plans.",
  teacher: 'Plans lessons, and starts from the books of their own classes.',
  librarian: "Catalogues and tags books, and starts from the whole school's library.",
};

/** Changes a member's role after a confirmation. */
export function useRoleChange(): PendingAction<[member: Member, role: Role]> {
  const api = useApi();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();

  return usePendingAction(async (member: Member, role: Role) => {
    const roleName = `${role === 'admin' ? 'an' : 'a'} ${ROLE_LABELS[role].toLowerCase()}`;
    const isConfirmed = await confirm({
      title: `Make ${member.displayName} ${roleName}?`,
      message: ROLE_DESCRIPTIONS[role],
      confirmLabel: 'Change role',
    });
    if (isConfirmed) {
      await requestRoleChange(api, member, role);
      await dispatch(synchronize());
      toast.showSuccess(`${member.displayName} is now ${roleName}`);
    }
  });
}
