import type { ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useConfirm, type ConfirmOptions } from '../../../hooks/useConfirm';
import { usePendingAction } from '../../../hooks/usePendingAction';
import { useToast } from '../../../hooks/useToast';
import { hasErrorCode } from '../../../services/ApiError';
import { selectIsOnline } from '../../../store/selectors/sync';
import { deleteAccount } from '../../../store/session/sessionActions';
import { synchronize } from '../../../store/sync/syncActions';

const ACCOUNT_CONFIRMATION: ConfirmOptions = {
  title: 'Delete your data?',
  message: "Your account, plans, tags, files and activity will be deleted. This can't be undone.",
  confirmLabel: 'Delete for good',
  isDestructive: true,
};

const SCHOOL_CONFIRMATION: ConfirmOptions = {
  title: 'Delete the whole school too?',
  message:
    "You're its only administrator. Its library, timetable and everyone's plans will be deleted with your account.",
  confirmLabel: 'Delete the school',
  cancelLabel: 'Keep everything',
  isDestructive: true,
};

export function DeleteAccountButton(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const isOnline = useAppSelector(selectIsOnline);

  const deletion = usePendingAction(async () => {
    if (!(await confirm(ACCOUNT_CONFIRMATION))) {
      return;
    }
    // Books that are still in the outbox belong to the school.
    await dispatch(synchronize());
    try {
      await dispatch(deleteAccount({ deleteSchool: false }));
    } catch (error) {
      // The server decides who is the last administrator, because the cache can be behind.
      if (!hasErrorCode(error, 'last_admin')) {
        throw error;
      }
      if (!(await confirm(SCHOOL_CONFIRMATION))) {
        return;
      }
      await dispatch(deleteAccount({ deleteSchool: true }));
    }
    toast.showSuccess('Your data has been deleted');
  });

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label="Delete my data"
      isDisabled={!isOnline}
      isLoading={deletion.isPending}
      onPress={deletion.run}
    />
  );
}
