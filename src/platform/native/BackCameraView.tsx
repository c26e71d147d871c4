import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraOutput,
  getDefaultCameraDevice,
} from 'react-native-vision-camera';

import type { CodeScannerProps } from '../Camera';

interface BackCameraViewProps extends Omit<CodeScannerProps, 'onCodeDetected'> {
  output: CameraOutput;
}

export function BackCameraView({
  output,
  isActive,
  isTorchOn,
  onReady,
  onUnavailable,
}: BackCameraViewProps): ReactElement | null {
  const [device, setDevice] = useState<CameraDevice>();
  const [isRunning, setIsRunning] = useState(false);
  const hasStarted = useRef(false);
  const reportUnavailable = useEffectEvent(onUnavailable);

  // `useCameraDevice` returns undefined both while it loads and when there is no camera.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backCamera => (backCamera ? setDevice(backCamera) : reportUnavailable()),
      () => reportUnavailable(),
    );
  }, []);

  if (!device) {
    return null;
  }

  const handleStarted = (): void => {
    hasStarted.current = true;
    setIsRunning(true);
    onReady({ hasTorch: device.hasTorch });
  };

  // Errors after the start, such as a superseded torch command, leave the camera usable.
  const handleError = (error: Error): void => {
    console.warn('Camera error', error);
    if (!hasStarted.current) {
      onUnavailable();
    }
  };

  // Android rejects any torch command, even `off`, unless a camera with a torch is running.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      orientationSource="interface"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
    />
  );
}
