import type { ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../../components/overlays/ActionSheet';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useConfirm } from '../../../hooks/useConfirm';
import { type Disclosure, useDisclosure } from '../../../hooks/useDisclosure';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useToast } from '../../../hooks/useToast';
import { selectCurrentMember } from '../../../store/selectors/session';
import type { LessonPlan } from '../../../types/records';
import { DuplicatePlanSheet } from './DuplicatePlanSheet';

type PlanState = LessonPlan['state'];

const STATE_CHANGES: Record<PlanState, (Omit<SheetAction, 'onPress'> & { state: PlanState })[]> = {
  draft: [{ state: 'ready', label: 'Mark ready', icon: 'checkmark' }],
  ready: [
    { state: 'taught', label: 'Mark taught', icon: 'checkmark-done' },
    { state: 'draft', label: 'Back to draft', icon: 'create' },
  ],
  taught: [{ state: 'ready', label: 'Mark not taught', icon: 'arrow-undo' }],
};

interface PlanActionSheetProps {
  plan: LessonPlan;
  disclosure: Disclosure;
  onDeleted?(): void;
}

/** Another teacher's plan can only be duplicated. */
export function PlanActionSheet({
  plan,
  disclosure,
  onDeleted,
}: PlanActionSheetProps): ReactElement {
  const toast = useToast();
  const confirm = useConfirm();
  const duplicateSheet = useDisclosure();
  const { updateRecord, deleteRecords } = useRecordActions();
  const isOwn = useAppSelector(selectCurrentMember).id === plan.ownerId;

  const deletePlan = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Delete this plan?',
      message: `“${plan.title}” will be removed from all your devices.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteRecords('plans', [plan]);
      toast.showSuccess('Plan deleted');
      onDeleted?.();
    }
  };

  const stateActions = STATE_CHANGES[plan.state].map(({ state, ...action }) => ({
    ...action,
    onPress: () => {
      updateRecord('plans', plan, { state });
      toast.showSuccess(`Marked as ${state}`);
    },
  }));
  const duplicateAction: SheetAction = {
    label: 'Duplicate',
    description: 'To another date or class',
    icon: 'copy',
    onPress: duplicateSheet.open,
  };
  const deleteAction: SheetAction = {
    label: 'Delete plan',
    icon: 'trash',
    isDestructive: true,
    onPress: () => void deletePlan(),
  };

  return (
    <>
      <ActionSheet
        title={plan.title}
        actions={isOwn ? [...stateActions, duplicateAction, deleteAction] : [duplicateAction]}
        isOpen={disclosure.isOpen}
        onClose={disclosure.close}
      />
      <DuplicatePlanSheet
        key={`${plan.id} ${plan.date}`}
        plan={plan}
        isOpen={duplicateSheet.isOpen}
        onClose={duplicateSheet.close}
      />
    </>
  );
}
