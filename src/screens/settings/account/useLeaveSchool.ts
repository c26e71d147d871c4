import { useAppStore } from '../../../hooks/useAppStore';
import { useConfirm } from '../../../hooks/useConfirm';
import { usePendingAction, type PendingAction } from '../../../hooks/usePendingAction';
import { useToast } from '../../../hooks/useToast';
import { selectOtherMembers } from '../../../store/selectors/members';
import { selectSchool } from '../../../store/selectors/session';
import { selectUnsentWork } from '../../../store/selectors/unsentWork';
import { leaveSchool } from '../../../store/session/sessionActions';
import { synchronize } from '../../../store/sync/syncActions';

export function useLeaveSchool(): PendingAction<[reassignTo: string | null]> {
  const store = useAppStore();
  const confirm = useConfirm();
  const toast = useToast();

  return usePendingAction(async (reassignTo: string | null) => {
    await store.dispatch(synchronize());
    const state = store.getState();
    const { name } = selectSchool(state);
    const deleteSchool = selectOtherMembers(state).length === 0;
    const hasUnsentWork = Object.values(selectUnsentWork(state)).some(count => count > 0);
    const lossWarning = hasUnsentWork
      ? "Work on this phone that hasn't been sent will be lost. "
      : '';

    const isConfirmed = await confirm({
      isDestructive: true,
      ...(deleteSchool
        ? {
            title: `Delete ${name}?`,
            message:
              "You're its only member, so leaving deletes everything in it. This can't be undone.",
            confirmLabel: 'Leave and delete',
          }
        : {
            title: `Leave ${name}?`,
            message: `${lossWarning}You'll need a new invite code to come back.`,
            confirmLabel: 'Leave',
          }),
    });
    if (isConfirmed) {
      await store.dispatch(leaveSchool({ reassignTo, deleteSchool }));
      toast.showSuccess(`You've left ${name}`);
    }
  });
}
