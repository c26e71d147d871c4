import type { ReactElement } from 'react';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { CodeScannerProps } from '../Camera';
import { BackCameraView } from './BackCameraView';

// A new array would recreate the output.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['ean-13', 'upc-a', 'upc-e', 'qr-code', 'code-128'];

export function CodeScanner({ onCodeDetected, ...cameraProps }: CodeScannerProps): ReactElement {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) {
          onCodeDetected(rawValue);
        }
      }
    },
    // The error concerns one frame; scanning continues with the next.
    onError: error => console.warn('Barcode detection failed', error),
  });
  return <BackCameraView output={output} {...cameraProps} />;
}
