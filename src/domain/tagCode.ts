import { parseIsbn } from './isbn';

export type CodeType = 'none' | 'qr' | 'barcode';

export interface TagCode {
  symbology: 'qr' | 'ean13' | 'code128';
  payload: string;
}

export const SHORT_CODE_PREFIX = 'T-';
export const QR_PAYLOAD_SEPARATOR = '#';
const SHORT_CODE_ID_LENGTH = 8;

/** Returns `T-` and the first 8 characters of `tagId`. */
export function getShortCode(tagId: string): string {
  return SHORT_CODE_PREFIX + tagId.slice(0, SHORT_CODE_ID_LENGTH);
}

/** Returns a tag's `codeValue`. `isbn` is the ISBN-13 of its book, or null. */
export function getCodeValue(tagId: string, isbn: string | null): string {
  return isbn ?? getShortCode(tagId);
}

/** Returns the code to print on a tag, or null when its `codeType` is `none`. */
export function getTagCode(tag: {
  id: string;
  codeType: CodeType;
  codeValue: string;
}): TagCode | null {
  const { isbn } = parseIsbn(tag.codeValue);
  const shortCode = getShortCode(tag.id);
  switch (tag.codeType) {
    case 'none':
      return null;
    case 'qr':
      // All tags of a book share its ISBN, so the short code identifies the scanned tag.
      return {
        symbology: 'qr',
        payload: isbn ? isbn + QR_PAYLOAD_SEPARATOR + shortCode : shortCode,
      };
    case 'barcode':
      return isbn
        ? { symbology: 'ean13', payload: isbn }
        : { symbology: 'code128', payload: shortCode };
  }
}
