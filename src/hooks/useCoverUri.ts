import { useEffect } from 'react';
import { selectIsOnline } from '../store/selectors/sync';
import { coverRequested } from '../store/uploads/coversSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';

// A book's edit can reach this device before the upload of its cover has ended.
const RETRY_DELAYS_MS = [3000, 15_000, 60_000];

/** Returns the cover's file on this device, or undefined while there is none. */
export function useCoverUri(mediaId: string | null): string | undefined {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const uri = useAppSelector(state => (mediaId ? state.covers[mediaId] : undefined));

  useEffect(() => {
    if (!mediaId || uri) {
      return undefined;
    }
    const requestCover = (): void => void dispatch(coverRequested(mediaId));
    requestCover();
    const timers = isOnline ? RETRY_DELAYS_MS.map(delay => setTimeout(requestCover, delay)) : [];
    return () => timers.forEach(clearTimeout);
  }, [dispatch, isOnline, mediaId, uri]);

  return uri;
}
