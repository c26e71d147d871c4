import { v4 as createUuid } from 'uuid';
import { buildInviteMessage, formatInviteCode } from '../../domain/invites';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useApi, usePlatform } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { describeError } from '../../services/errorMessages';
import { requestInviteCreation } from '../../services/inviteRequests';
import { requestDeletion } from '../../services/syncRequests';
import { selectSchool } from '../../store/selectors/session';
import { synchronize } from '../../store/sync/syncActions';
import type { Invite } from '../../types/records';

interface InviteActions {
  createInvites(role: Invite['role'], count: number): Promise<void>;
  shareInvites(invites: readonly Invite[]): Promise<void>;
  revokeInvite(invite: Invite): Promise<void>;
}

/** Each action reports its own failure in a toast. */
export function useInviteActions(): InviteActions {
  const api = useApi();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const { shareSheet } = usePlatform();
  const school = useAppSelector(selectSchool);

  const showError = (error: unknown): void => toast.showError(describeError(error));

  const shareInvites = (invites: readonly Invite[]): Promise<void> =>
    shareSheet.shareText(buildInviteMessage(invites, school.name)).catch(showError);

  const createInvites = async (role: Invite['role'], count: number): Promise<void> => {
    const invites: Invite[] = [];
    try {
      while (invites.length < count) {
        invites.push(await requestInviteCreation(api, createUuid(), role));
      }
    } finally {
      // After a failure, the list shows the codes that were created before it.
      await dispatch(synchronize());
    }
    toast.showSuccess(count === 1 ? 'Invite code created' : `${count} invite codes created`, {
      label: 'Share',
      onPress: () => shareInvites(invites),
    });
  };

  const revokeInvite = async (invite: Invite): Promise<void> => {
    const isConfirmed = await confirm({
      title: `Revoke ${formatInviteCode(invite.code)}?`,
      message: 'Nobody will be able to join with this code.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) {
      // In the outbox, the code would look revoked while it still works.
      await requestDeletion(api, 'invites', invite.id);
      await dispatch(synchronize());
      toast.showSuccess('Invite code revoked');
    }
  };

  return {
    createInvites: (role, count) => createInvites(role, count).catch(showError),
    shareInvites,
    revokeInvite: invite => revokeInvite(invite).catch(showError),
  };
}
