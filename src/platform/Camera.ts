import type { ComponentType } from 'react';

/** `blocked` means that the system no longer shows its prompt; only its settings can grant. */
export type CameraPermission = 'granted' | 'undetermined' | 'blocked' | 'unavailable';

export interface CodeScannerProps {
  /** The camera runs only while this is true. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that contains an EAN-13, UPC, QR or Code 128 code. */
  onCodeDetected(value: string): void;
  onReady(capabilities: { hasTorch: boolean }): void;
  /** Called when the device has no back camera or the camera cannot start. */
  onUnavailable(): void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** Fills its parent with the camera's picture. */
  CodeScanner: ComponentType<CodeScannerProps>;
}
