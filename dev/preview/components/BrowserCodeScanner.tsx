import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import type { CodeScannerProps } from '../../../src/platform/Camera';
import { CameraControl } from './CameraControl';
import { useWebcamCodes } from './useWebcamCodes';

const TORCH_STYLE = { filter: 'brightness(1.5)' };

/** Reads codes from the webcam if there is one; its control also takes an image or typed text. */
export function BrowserCodeScanner({
  isActive,
  isTorchOn,
  onCodeDetected,
  onReady,
}: CodeScannerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const webcamError = useWebcamCodes(videoRef, isActive, onCodeDetected);
  const reportReady = useEffectEvent(() => onReady({ hasTorch: true }));

  useEffect(() => reportReady(), []);

  return (
    <>
      <video
        ref={videoRef}
        className="camera-picture"
        style={isTorchOn ? TORCH_STYLE : undefined}
        aria-hidden
        autoPlay
        muted
        playsInline
      />
      {isActive && <CameraControl webcamError={webcamError} onCodeDetected={onCodeDetected} />}
    </>
  );
}
