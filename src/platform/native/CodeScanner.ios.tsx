import type { ReactElement } from 'react';
import { isScannedCode, type ScannedObjectType, useObjectOutput } from 'react-native-vision-camera';

import type { CodeScannerProps } from '../Camera';
import { BackCameraView } from './BackCameraView';

// A new array would recreate the output. AVFoundation reports UPC-A as EAN-13 with a leading zero.
const CODE_TYPES: ScannedObjectType[] = ['ean-13', 'upc-e', 'qr', 'code-128'];

export function CodeScanner({ onCodeDetected, ...cameraProps }: CodeScannerProps): ReactElement {
  const output = useObjectOutput({
    types: CODE_TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) {
          onCodeDetected(value);
        }
      }
    },
  });
  return <BackCameraView output={output} {...cameraProps} />;
}
