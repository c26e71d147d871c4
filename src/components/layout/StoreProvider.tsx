import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { ApiContext, usePlatform } from '../../hooks/useServices';
import { startStore, type RunningStore } from '../../store/startStore';
import { FailureScreen } from './FailureScreen';

interface StoreProviderProps {
  apiUrl: string;
  children: ReactNode;
}

/** Opens the device's storage behind the splash screen, then provides the store and the API. */
export function StoreProvider({ apiUrl, children }: StoreProviderProps): ReactElement | null {
  const platform = usePlatform();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<RunningStore | 'failed' | null>(null);

  useEffect(() => {
    const started = startStore(platform, apiUrl).catch((error: unknown) => {
      platform.crashReporter.recordError(error, 'start_store');
      return 'failed' as const;
    });
    void started.then(setResult);
    return () => void started.then(running => running !== 'failed' && running.stop());
  }, [platform, apiUrl, attemptCount]);

  useEffect(() => {
    if (result) {
      platform.appLifecycle.hideSplashScreen();
    }
  }, [platform, result]);

  if (result === 'failed') {
    return (
      <FailureScreen
        title="Classmark couldn't open your data"
        message="Nothing has been lost. Unlock your phone, then try again."
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
    );
  }
  return (
    result && (
      <Provider store={result.store}>
        <ApiContext value={result.api}>{children}</ApiContext>
      </Provider>
    )
  );
}
