import { useCallback, useEffect, useState } from 'react';
import type { CameraPermission } from '../platform/Camera';
import { usePlatform } from './useServices';

export type CameraStatus = 'checking' | 'asking' | 'granted' | 'denied' | 'unavailable';

export interface ScannerCamera {
  status: CameraStatus;
  hasTorch: boolean;
  isTorchOn: boolean;
  toggleTorch(): void;
  reportReady(capabilities: { hasTorch: boolean }): void;
  reportUnavailable(): void;
}

/** Android reports `undetermined` after a refusal too, since it would ask once more. */
const STATUS_AFTER_ASKING: Record<CameraPermission, CameraStatus> = {
  granted: 'granted',
  undetermined: 'denied',
  blocked: 'denied',
  unavailable: 'unavailable',
};

/** Asks for the camera when mounted, and notices when the user grants it in the settings. */
export function useScannerCamera(): ScannerCamera {
  const { appLifecycle, camera, crashReporter } = usePlatform();
  const [status, setStatus] = useState<CameraStatus>('checking');
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    const checkPermission = async (shouldAsk: boolean): Promise<void> => {
      try {
        let permission = await camera.getPermission();
        if (permission === 'undetermined' && shouldAsk) {
          setStatus('asking');
          permission = await camera.requestPermission();
        }
        setStatus(STATUS_AFTER_ASKING[permission]);
      } catch (error) {
        crashReporter.recordError(error, 'camera_permission');
        setStatus('unavailable');
      }
    };
    void checkPermission(true);
    return appLifecycle.subscribeToForeground(() => void checkPermission(false));
  }, [appLifecycle, camera, crashReporter]);

  return {
    status,
    hasTorch: hasTorch && status === 'granted',
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    reportReady: useCallback(capabilities => setHasTorch(capabilities.hasTorch), []),
    reportUnavailable: useCallback(() => setStatus('unavailable'), []),
  };
}
