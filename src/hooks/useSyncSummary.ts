import type { IconName } from '../components/common/Icon';
import { formatCount } from '../domain/text';
import {
  selectFailures,
  selectIsOnline,
  selectIsServerFailing,
  selectWaitingCount,
} from '../store/selectors/sync';
import { useAppSelector } from './useAppStore';

export interface SyncSummary {
  status: 'saved' | 'saving' | 'offline' | 'failing' | 'needsAttention';
  icon: IconName;
  message: string;
}

/** The state of sync in one line, for the banner, the side menu and the sync screen. */
export function useSyncSummary(): SyncSummary {
  const isOnline = useAppSelector(selectIsOnline);
  const isServerFailing = useAppSelector(selectIsServerFailing);
  const waitingCount = useAppSelector(selectWaitingCount);
  const failureCount = useAppSelector(selectFailures).length;
  const waitingChanges = formatCount(waitingCount, 'change');
  const waitingNote = waitingCount > 0 ? ` ${waitingChanges} will sync later.` : '';

  if (!isOnline) {
    const message = `You're offline.${waitingNote || ' You can keep working.'}`;
    return { status: 'offline', icon: 'cloud-offline-outline', message };
  }
  if (isServerFailing) {
    const message = `Classmark isn't responding.${waitingNote}`;
    return { status: 'failing', icon: 'warning-outline', message };
  }
  if (failureCount > 0) {
    const message = `${formatCount(failureCount, 'change needs', 'changes need')} your attention.`;
    return { status: 'needsAttention', icon: 'alert-circle-outline', message };
  }
  if (waitingCount > 0) {
    return { status: 'saving', icon: 'cloud-upload-outline', message: `Saving ${waitingChanges}…` };
  }
  return { status: 'saved', icon: 'cloud-done-outline', message: 'All changes saved' };
}
