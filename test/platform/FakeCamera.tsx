import { useEffect } from 'react';
import { View } from 'react-native';
import { act } from '@testing-library/react-native';
import { CONFIRMATION_FRAME_COUNT } from '../../src/domain/scanning/frameFilter';
import type { Camera, CameraPermission, CodeScannerProps } from '../../src/platform/Camera';

export class FakeCamera implements Camera {
  permission: CameraPermission = 'granted';
  /** What the user answers when the permission is `undetermined`. */
  promptResult: CameraPermission = 'granted';
  isAvailable = true;
  /** The props of the scanner whose camera is running. */
  activeScanner: CodeScannerProps | null = null;
  readonly openSettings = jest.fn(async () => undefined);

  async getPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<CameraPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  readonly CodeScanner = createCodeScanner(this);

  /** Shows the code `value` to the running camera for `frameCount` frames. */
  detectCode(value: string, frameCount = CONFIRMATION_FRAME_COUNT): void {
    if (!this.activeScanner) {
      throw new Error(`Cannot detect ${value}: no CodeScanner with isActive is mounted`);
    }
    for (let index = 0; index < frameCount; index += 1) {
      act(() => this.activeScanner?.onCodeDetected(value));
    }
  }
}

function createCodeScanner(camera: FakeCamera): Camera['CodeScanner'] {
  return function FakeCodeScanner(props: CodeScannerProps) {
    useEffect(() => {
      if (!props.isActive) {
        return undefined;
      }
      camera.activeScanner = props;
      return () => {
        camera.activeScanner = null;
      };
    });

    useEffect(() => {
      if (camera.isAvailable) {
        props.onReady({ hasTorch: true });
      } else {
        props.onUnavailable();
      }
      // eslint-disable-next-line react-hooks/exhaustive-deps -- A camera starts once per mount.
    }, []);

    return <View testID="code-scanner" />;
  };
}
