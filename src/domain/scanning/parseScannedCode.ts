import { parseIsbn, type IsbnProblem } from '../isbn';
import { QR_PAYLOAD_SEPARATOR, SHORT_CODE_PREFIX } from '../tagCode';

export type ScanProblem = IsbnProblem | 'unknown_tag' | 'tag_without_book';

export type ScannedCode =
  /** `isbn` is the tag's book, for when the tag no longer exists. */
  | { kind: 'tag'; tagIdPrefix: string; isbn: string | null }
  | { kind: 'isbn'; isbn: string }
  | { kind: 'problem'; problem: ScanProblem };

const TAG_CODE_PATTERN = new RegExp(
  `^(?:(\\d{13})${QR_PAYLOAD_SEPARATOR})?${SHORT_CODE_PREFIX}([0-9a-f]{8})$`,
  'i',
);

export function parseScannedCode(value: string): ScannedCode {
  const [, isbnText = '', tagIdPrefix] = TAG_CODE_PATTERN.exec(value.trim()) ?? [];
  if (tagIdPrefix) {
    const isbn = parseIsbn(isbnText).isbn ?? null;
    return { kind: 'tag', tagIdPrefix: tagIdPrefix.toLowerCase(), isbn };
  }
  const { isbn, problem } = parseIsbn(value);
  return problem ? { kind: 'problem', problem } : { kind: 'isbn', isbn };
}
