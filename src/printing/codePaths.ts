import JsBarcode from 'jsbarcode';
import { create as createQrCode } from 'qrcode';

import {
  BARCODE_FORMATS,
  getQrVersion,
  QR_ERROR_CORRECTION_LEVEL,
} from '../domain/labels/codeMetrics';
import type { TagCode } from '../domain/tagCode';

// Every mask yields a valid symbol, and scoring all eight is most of the encoding time.
const QR_MASK_PATTERN = 2;

/** Traces each run of dark modules as a rectangle, in a grid of `columnCount` columns. */
function traceModules(modules: ArrayLike<number>, columnCount: number): string {
  let path = '';
  for (let rowStart = 0, row = 0; rowStart < modules.length; rowStart += columnCount, row++) {
    let runLength = 0;
    for (let column = 0; column <= columnCount; column++) {
      if (column < columnCount && modules[rowStart + column]) {
        runLength++;
      } else if (runLength > 0) {
        path += `M${column} ${row}v1h-${runLength}v-1z`;
        runLength = 0;
      }
    }
  }
  return path;
}

/** Returns SVG path data with one unit per module. A barcode is one unit high. */
export function buildCodePath({ symbology, payload }: TagCode): string {
  if (symbology === 'qr') {
    // A ready segment skips the encoder's search for an optimal segmentation.
    const { modules } = createQrCode([{ data: payload }], {
      errorCorrectionLevel: QR_ERROR_CORRECTION_LEVEL,
      version: getQrVersion(payload),
      maskPattern: QR_MASK_PATTERN,
    });
    return traceModules(modules.data, modules.size);
  }
  const target: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(target, payload, { format: BARCODE_FORMATS[symbology], flat: true });
  const modules = Array.from(target.encodings.map(encoding => encoding.data).join(''), Number);
  return traceModules(modules, modules.length);
}
