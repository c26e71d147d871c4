import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { usePendingAction } from '../../../hooks/usePendingAction';
import { useApi, usePlatform } from '../../../hooks/useServices';
import { downloadAccountExport } from '../../../services/accountRequests';
import { selectIsOnline } from '../../../store/selectors/sync';
import { synchronize } from '../../../store/sync/syncActions';
import { ActionCard } from '../components/ActionCard';

export function ExportCard(): ReactElement {
  const api = useApi();
  const dispatch = useAppDispatch();
  const { files, shareSheet } = usePlatform();
  const isOnline = useAppSelector(selectIsOnline);

  const download = usePendingAction(async () => {
    // The server builds the file, so it needs the edits that are still in the outbox.
    await dispatch(synchronize());
    const fileName = `My Classmark data ${format(new Date(), 'yyyy-MM-dd')}.json`;
    await shareSheet.shareFile(await downloadAccountExport(api, files, fileName));
  });

  return (
    <ActionCard title="Keep a copy first" message="Save your plans and other records as one file.">
      <Button
        variant="tinted"
        icon="download-outline"
        label="Download my data"
        isDisabled={!isOnline}
        isLoading={download.isPending}
        onPress={download.run}
      />
    </ActionCard>
  );
}
