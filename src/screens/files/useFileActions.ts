import { useState } from 'react';
import type { SheetAction } from '../../components/overlays/ActionSheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { usePlatform } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { LocalFile } from '../../platform/FileStorage';
import { selectIsOnline } from '../../store/selectors/sync';
import { discardMediaFile, openMediaFile, retryUpload } from '../../store/uploads/mediaActions';
import type { MediaFile } from '../../store/uploads/mediaFile';

interface FileActions {
  /** The file that is being downloaded. */
  openingFileId: string | null;
  listActions(file: MediaFile): SheetAction[];
}

export function useFileActions(): FileActions {
  const dispatch = useAppDispatch();
  const { printer, shareSheet, crashReporter } = usePlatform();
  const isOnline = useAppSelector(selectIsOnline);
  const confirm = useConfirm();
  const { showError } = useToast();
  const [openingFileId, setOpeningFileId] = useState<string | null>(null);

  const openFile = async (
    file: MediaFile,
    present: (localFile: LocalFile) => Promise<unknown>,
  ): Promise<void> => {
    setOpeningFileId(file.id);
    const localFile = await dispatch(openMediaFile(file)).catch(() => null);
    setOpeningFileId(null);
    if (!localFile) {
      showError(
        isOnline
          ? "That file couldn't be downloaded. Please try again."
          : "That file isn't on this device yet. Connect to open it.",
      );
      return;
    }
    await present(localFile).catch((error: unknown) => {
      crashReporter.recordError(error, 'recent_file');
      showError("That file couldn't be opened. Please try again.");
    });
  };

  const printFile = (file: MediaFile): Promise<void> =>
    openFile(file, localFile => printer.printPdf(localFile, { isLandscape: file.isLandscape }));

  const shareFile = (file: MediaFile): Promise<void> =>
    openFile(file, localFile => shareSheet.shareFile(localFile));

  const deleteFile = async (file: MediaFile): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Delete this file?',
      message: `“${file.fileName}” wasn't uploaded, so this is the only copy.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardMediaFile(file.id));
    }
  };

  const listActions = (file: MediaFile): SheetAction[] => {
    const actions: SheetAction[] = [];
    if (file.kind !== 'cover') {
      actions.push({ label: 'Print', icon: 'print', onPress: () => printFile(file) });
    }
    actions.push({ label: 'Share', icon: 'share-social', onPress: () => shareFile(file) });
    if (file.errorCode) {
      const onPress = (): void => dispatch(retryUpload(file.id));
      actions.push({ label: 'Upload again', icon: 'cloud-upload', onPress });
    }
    if (file.uploadState === 'failed') {
      const onPress = (): Promise<void> => deleteFile(file);
      actions.push({ label: 'Delete', icon: 'trash', isDestructive: true, onPress });
    }
    return actions;
  };

  return { openingFileId, listActions };
}
