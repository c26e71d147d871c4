import type { TagCode } from '../tagCode';

export const QR_ERROR_CORRECTION_LEVEL = 'M';

/** Byte capacities of QR versions 1 to 4 at level M. A tag's payload has at most 24 bytes. */
const QR_BYTE_CAPACITIES = [14, 26, 42, 62];

export interface CodeMetrics {
  moduleCount: number;
  minModuleMm: number;
  /** In modules. A QR code needs the same zone above and below. */
  quietZoneLeft: number;
  quietZoneRight: number;
}

export function getQrVersion(payload: string): number {
  const index = QR_BYTE_CAPACITIES.findIndex(capacity => payload.length <= capacity);
  if (index < 0) {
    throw new RangeError(
      `payload must have at most ${QR_BYTE_CAPACITIES.at(-1)} characters, got ${payload.length}`,
    );
  }
  return index + 1;
}

export function getCodeMetrics({ symbology, payload }: TagCode): CodeMetrics {
  switch (symbology) {
    case 'qr':
      return {
        moduleCount: 17 + 4 * getQrVersion(payload),
        minModuleMm: 0.33,
        quietZoneLeft: 4,
        quietZoneRight: 4,
      };
    case 'ean13':
      return { moduleCount: 95, minModuleMm: 0.264, quietZoneLeft: 11, quietZoneRight: 7 };
    case 'code128':
      // Code set B: 11 modules for the start, each character and the checksum, and 13 for the stop.
      return {
        moduleCount: 11 * (payload.length + 2) + 13,
        minModuleMm: 0.25,
        quietZoneLeft: 10,
        quietZoneRight: 10,
      };
  }
}

/** Both barcode libraries use these format names. Set B gives every short code the same width. */
export const BARCODE_FORMATS = { ean13: 'EAN13', code128: 'CODE128B' } as const;
