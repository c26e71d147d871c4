import { differenceInMinutes, formatDistanceStrict } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { accents, spacing } from '../../constants/theme';
import { formatCount } from '../../domain/text';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { useSyncSummary, type SyncSummary } from '../../hooks/useSyncSummary';
import { useToast } from '../../hooks/useToast';
import { describeErrorCode } from '../../services/errorMessages';
import { selectUnsentFileCount } from '../../store/selectors/unsentWork';
import { synchronize } from '../../store/sync/syncActions';

const STATUS_ACCENTS: Record<SyncSummary['status'], string> = {
  saved: accents.success,
  saving: accents.brand,
  offline: accents.warning,
  failing: accents.danger,
  needsAttention: accents.danger,
};

function describeLastSync(lastSyncedAt: number, now: Date): string {
  return differenceInMinutes(now, lastSyncedAt) < 1
    ? 'Last synced just now'
    : `Last synced ${formatDistanceStrict(lastSyncedAt, now)} ago`;
}

export function SyncStatusCard(): ReactElement {
  const store = useAppStore();
  const toast = useToast();
  const now = useNow();
  const { status, icon, message } = useSyncSummary();
  const { isNetworkConnected, failureCount } = useAppSelector(state => state.sync);
  const lastSyncedAt = useAppSelector(state => state.cache.lastSyncedAt);
  const fileCount = useAppSelector(selectUnsentFileCount);
  const [isSyncing, setIsSyncing] = useState(false);

  const syncNow = async (): Promise<void> => {
    setIsSyncing(true);
    await store.dispatch(synchronize());
    setIsSyncing(false);
    const { errorCode } = store.getState().sync;
    if (errorCode) {
      toast.showError(describeErrorCode(errorCode));
    }
  };

  return (
    <Card style={styles.card}>
      <ListRow
        title={message}
        subtitle={lastSyncedAt ? describeLastSync(lastSyncedAt, now) : undefined}
        leading={<IconTile icon={icon} accent={STATUS_ACCENTS[status]} size={48} />}
      />
      {status === 'failing' && (
        <Notice
          tone="danger"
          message={`The last ${failureCount} tries failed. Your work is safe on this device, and Classmark keeps trying.`}
        />
      )}
      {fileCount > 0 && (
        <Notice
          message={`${formatCount(fileCount, "file hasn't", "files haven't")} been uploaded yet.`}
        />
      )}
      <Button
        variant="tinted"
        icon="sync"
        label="Sync now"
        isCompact
        isDisabled={!isNetworkConnected}
        isLoading={isSyncing}
        onPress={syncNow}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: 0 },
});
