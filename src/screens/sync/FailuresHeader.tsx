import type { ReactElement } from 'react';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ActionSheet, type SheetAction } from '../../components/overlays/ActionSheet';
import { formatCount } from '../../domain/text';
import { useAppStore } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useDisclosure } from '../../hooks/useDisclosure';
import { retryFailures } from '../../store/outbox/failureActions';
import type { FailedMutation } from '../../store/outbox/mutation';
import { failuresDiscarded } from '../../store/outbox/outboxSlice';
import { selectCanRetry } from './failureRemedies';

/** The heading of the failed changes, with the actions that resolve many at once. */
export function FailuresHeader({
  failures,
}: {
  failures: readonly FailedMutation[];
}): ReactElement {
  const store = useAppStore();
  const confirm = useConfirm();
  const sheet = useDisclosure();
  const allChanges = formatCount(failures.length, 'change');
  const retryable = failures.filter(failure => selectCanRetry(store.getState(), failure));

  const confirmDiscardAll = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: `Discard ${allChanges}?`,
      message: 'They are only on this device, so copy any text that you want to keep first.',
      confirmLabel: 'Discard all',
      isDestructive: true,
    });
    if (isConfirmed) {
      store.dispatch(failuresDiscarded(failures.map(failure => failure.id)));
    }
  };

  const retryAction: SheetAction = {
    label: `Retry ${formatCount(retryable.length, 'change')}`,
    description: "Your versions replace other people's.",
    icon: 'refresh',
    onPress: () => store.dispatch(retryFailures(retryable)),
  };
  const discardAction: SheetAction = {
    label: `Discard ${allChanges}`,
    icon: 'trash',
    isDestructive: true,
    onPress: confirmDiscardAll,
  };

  return (
    <>
      <SectionHeader
        title="Needs attention"
        action={failures.length > 1 ? { label: 'Resolve all', onPress: sheet.open } : undefined}
      />
      <ActionSheet
        title="Resolve all"
        actions={retryable.length > 0 ? [retryAction, discardAction] : [discardAction]}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
