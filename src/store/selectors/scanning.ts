import { parseScannedCode, type ScanProblem } from '../../domain/scanning/parseScannedCode';
import type { Book, Tag } from '../../types/records';
import { getShardKey } from '../records/table';
import type { RootState } from '../types';
import { selectBookByIsbn } from './books';
import { selectTable } from './records';

export type ScanMatch =
  /** Several only if two devices made tags whose ids start alike. */
  | { kind: 'tags'; tags: [Tag, ...Tag[]] }
  | { kind: 'book'; book: Book }
  | { kind: 'newIsbn'; isbn: string }
  | { kind: 'problem'; problem: ScanProblem };

function selectIsbnMatch(state: RootState, isbn: string): ScanMatch {
  const book = selectBookByIsbn(state, isbn);
  return book ? { kind: 'book', book } : { kind: 'newIsbn', isbn };
}

/** Finds what a scanned or typed code stands for. */
export function selectScanMatch(state: RootState, value: string): ScanMatch {
  const code = parseScannedCode(value);
  if (code.kind === 'problem') {
    return code;
  }
  if (code.kind === 'isbn') {
    return selectIsbnMatch(state, code.isbn);
  }
  const shard = selectTable(state, 'tags')[getShardKey(code.tagIdPrefix)] ?? {};
  const [tag, ...otherTags] = Object.values(shard).filter(({ id }) =>
    id.startsWith(code.tagIdPrefix),
  );
  if (tag) {
    return { kind: 'tags', tags: [tag, ...otherTags] };
  }
  return code.isbn
    ? selectIsbnMatch(state, code.isbn)
    : { kind: 'problem', problem: 'unknown_tag' };
}
