import { useEffect, useEffectEvent, useState } from 'react';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useApi } from '../../../hooks/useServices';
import { hasErrorCode } from '../../../services/ApiError';
import { fetchBookDetails, type BookDetails } from '../../../services/isbnRequests';
import { selectIsOnline } from '../../../store/selectors/sync';

export type LookupStatus = 'idle' | 'loading' | 'found' | 'notFound' | 'failed' | 'offline';

/** Looks `isbn` up once, or on reconnect if offline. A reply for an earlier `isbn` is dropped. */
export function useIsbnLookup(
  isbn: string | null,
  onResult: (details: BookDetails | null) => void,
): LookupStatus {
  const api = useApi();
  const isOnline = useAppSelector(selectIsOnline);
  const [result, setResult] = useState<{ isbn: string; status: LookupStatus }>();
  const reportResult = useEffectEvent(onResult);
  const settledStatus = result?.isbn === isbn ? result.status : undefined;

  useEffect(() => {
    if (!isbn || !isOnline || settledStatus) {
      return undefined;
    }
    const controller = new AbortController();
    const settleLookup = (status: LookupStatus, details: BookDetails | null): void => {
      if (!controller.signal.aborted) {
        setResult({ isbn, status });
        reportResult(details);
      }
    };
    fetchBookDetails(api, isbn, controller.signal).then(
      details => settleLookup('found', details),
      error => settleLookup(hasErrorCode(error, 'not_found') ? 'notFound' : 'failed', null),
    );
    return () => controller.abort();
  }, [api, isbn, isOnline, settledStatus]);

  if (!isbn) {
    return 'idle';
  }
  return settledStatus ?? (isOnline ? 'loading' : 'offline');
}
