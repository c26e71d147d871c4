import { format } from 'date-fns';
import { useState } from 'react';
import { downloadLibraryExport } from '../services/catalogueRequests';
import { selectIsOnline } from '../store/selectors/sync';
import { synchronize } from '../store/sync/syncActions';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useApi, usePlatform } from './useServices';
import { useToast } from './useToast';

interface LibraryExport {
  /** Opens the share sheet with the school's books as CSV. A failure is shown as a toast. */
  exportLibrary(): Promise<void>;
  isExporting: boolean;
}

export function useLibraryExport(): LibraryExport {
  const api = useApi();
  const { files, shareSheet } = usePlatform();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const [isExporting, setIsExporting] = useState(false);

  const exportLibrary = async (): Promise<void> => {
    if (!isOnline) {
      toast.showError('Exporting needs a connection. Try again when you are back online.');
      return;
    }
    setIsExporting(true);
    try {
      // The server builds the file, so it needs the edits that are still in the outbox.
      await dispatch(synchronize());
      const fileName = `Library ${format(new Date(), 'yyyy-MM-dd')}.csv`;
      await shareSheet.shareFile(await downloadLibraryExport(api, files, fileName));
    } catch {
      toast.showError("The library couldn't be exported. Check your connection.", {
        label: 'Retry',
        onPress: exportLibrary,
      });
    } finally {
      setIsExporting(false);
    }
  };

  return { exportLibrary, isExporting };
}
