import type { SheetAction } from '../../../components/overlays/ActionSheet';
import { formatCount } from '../../../domain/text';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useConfirm } from '../../../hooks/useConfirm';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useToast } from '../../../hooks/useToast';
import { updateTags } from '../../../store/tags/tagActions';
import type { Tag } from '../../../types/records';

interface TagActions {
  /** Those that apply to at least one of the tags. */
  sheetActions: SheetAction[];
  restoreTags(): void;
}

/** Archives the printed ones of `tags`, restores the archived ones, or deletes all. */
export function useTagActions(
  tags: readonly Tag[],
  onFinished: (action: 'archive' | 'restore' | 'delete') => void,
): TagActions {
  const dispatch = useAppDispatch();
  const { deleteRecords } = useRecordActions();
  const confirm = useConfirm();
  const toast = useToast();
  const printedTags = tags.filter(({ state }) => state === 'printed');
  const archivedTags = tags.filter(({ state }) => state === 'archived');
  const countTags = ({ length }: readonly Tag[]): string => formatCount(length, 'tag');
  const nameTags = (subset: readonly Tag[]): string =>
    tags.length === 1 ? 'tag' : countTags(subset);

  const archiveTags = (): void => {
    dispatch(updateTags(printedTags, { state: 'archived' }));
    toast.showSuccess(`${countTags(printedTags)} archived`);
    onFinished('archive');
  };
  const restoreTags = (): void => {
    dispatch(updateTags(archivedTags, { state: 'draft', printedAt: null }));
    toast.showSuccess(`${countTags(archivedTags)} restored to drafts`);
    onFinished('restore');
  };
  const deleteTags = async (): Promise<void> => {
    const hasLabels = tags.some(({ state }) => state !== 'draft');
    const isConfirmed = await confirm({
      title: tags.length === 1 ? 'Delete this tag?' : `Delete ${countTags(tags)}?`,
      message: `${hasLabels ? 'Labels that are already printed will no longer open their tag. ' : ''}This can't be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      onFinished('delete');
      deleteRecords('tags', tags);
      toast.showSuccess(`${countTags(tags)} deleted`);
    }
  };

  const archiveAction: SheetAction = {
    label: `Archive ${nameTags(printedTags)}`,
    description: 'For printed labels that are no longer in use',
    icon: 'archive',
    onPress: archiveTags,
  };
  const restoreAction: SheetAction = {
    label: `Restore ${nameTags(archivedTags)}`,
    description: 'Back to drafts, ready to print',
    icon: 'arrow-undo',
    onPress: restoreTags,
  };
  return {
    restoreTags,
    sheetActions: [
      ...(printedTags.length > 0 ? [archiveAction] : []),
      ...(archivedTags.length > 0 ? [restoreAction] : []),
      {
        label: `Delete ${nameTags(tags)}`,
        icon: 'trash',
        isDestructive: true,
        onPress: deleteTags,
      },
    ],
  };
}
