import { times } from 'lodash';
import { type ChangeEvent, type ReactNode, useEffectEvent, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { CONFIRMATION_FRAME_COUNT } from '../../../src/domain/scanning/frameFilter';
import { decodeCodes } from '../platform/codeDecoder';
import { CAMERA_CONTROL_CLASS, CODE_DETECTED_EVENT } from '../protocol';
import './systemControls.css';

interface CameraControlProps {
  webcamError: string | null;
  onCodeDetected(value: string): void;
}

/** Rendered in a portal, because the app draws its own views over the camera's picture. */
export function CameraControl({ webcamError, onCodeDetected }: CameraControlProps): ReactNode {
  const [imageError, setImageError] = useState<string | null>(null);
  const showToCamera = (value: string): void => {
    times(CONFIRMATION_FRAME_COUNT, () => onCodeDetected(value));
  };
  const handleCodeEvent = useEffectEvent((event: Event) => {
    if (event instanceof CustomEvent) {
      showToCamera(String(event.detail));
    }
  });

  // A layout effect, so that the listener exists as soon as a test can see the control.
  useLayoutEffect(() => {
    const listener = (event: Event): void => handleCodeEvent(event);
    window.addEventListener(CODE_DETECTED_EVENT, listener);
    return () => window.removeEventListener(CODE_DETECTED_EVENT, listener);
  }, []);

  async function scanImage({ target: input }: ChangeEvent<HTMLInputElement>): Promise<void> {
    const image = input.files?.[0];
    if (!image) {
      return;
    }
    const [code] = await decodeCodes(image);
    input.value = '';
    setImageError(code ? null : `No code found in ${image.name}.`);
    if (code) {
      showToCamera(code);
    }
  }

  return createPortal(
    <details className={CAMERA_CONTROL_CLASS}>
      <summary>Simulate</summary>
      <form action={formData => showToCamera(String(formData.get('code')))}>
        {webcamError && <p>No webcam: {webcamError}</p>}
        <input required name="code" aria-label="Simulated code" placeholder="Type a code" />
        <button>Simulate scan</button>
        <label>
          Or scan an image
          <input type="file" accept="image/*" onChange={event => void scanImage(event)} />
        </label>
        {imageError && <p role="alert">{imageError}</p>}
      </form>
    </details>,
    document.body,
  );
}
