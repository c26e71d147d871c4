import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import { decodeCodes } from '../platform/codeDecoder';

const FRAME_INTERVAL_MS = 200;

function captureFrame(video: HTMLVideoElement): ImageData | undefined {
  const { videoWidth, videoHeight } = video;
  if (videoWidth === 0) {
    return undefined;
  }
  const context = new OffscreenCanvas(videoWidth, videoHeight).getContext('2d');
  context?.drawImage(video, 0, 0);
  return context?.getImageData(0, 0, videoWidth, videoHeight);
}

async function scanWebcam(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onCodeDetected: (value: string) => void,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1280 },
  });
  try {
    video.srcObject = stream;
    while (!signal.aborted) {
      const frame = captureFrame(video);
      const codes = frame ? await decodeCodes(frame) : [];
      codes.forEach(code => onCodeDetected(code));
      await new Promise(resolve => setTimeout(resolve, FRAME_INTERVAL_MS));
    }
  } finally {
    stream.getTracks().forEach(track => track.stop());
  }
}

/** Shows the webcam in `videoRef` and reports its codes. Returns why it cannot start, or null. */
export function useWebcamCodes(
  videoRef: RefObject<HTMLVideoElement | null>,
  isActive: boolean,
  onCodeDetected: (value: string) => void,
): string | null {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const reportCode = useEffectEvent(onCodeDetected);

  useEffect(() => {
    const controller = new AbortController();
    if (isActive && videoRef.current) {
      scanWebcam(videoRef.current, controller.signal, code => reportCode(code)).catch(
        (error: unknown) => setErrorMessage(error instanceof Error ? error.message : String(error)),
      );
    }
    return () => controller.abort();
  }, [isActive, videoRef]);

  return errorMessage;
}
