import { useEffect, useState } from 'react';
import { usePlatform } from './useServices';

const MINUTE_MS = 60_000;

/** The current time, renewed at the start of each minute and on return to the foreground. */
export function useNow(): Date {
  const { appLifecycle } = usePlatform();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (Date.now() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);
  useEffect(() => appLifecycle.subscribeToForeground(() => setNow(new Date())), [appLifecycle]);

  return now;
}
