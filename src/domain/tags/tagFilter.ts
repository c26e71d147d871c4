import type { Tag } from '../../types/records';
import { getShortCode } from '../tagCode';
import { normalizeSearchText } from '../text';

const MINUTE_MS = 60_000;

export interface TagFilter {
  query: string;
  state: Tag['state'] | null;
  classId: string | null;
  targetType: Tag['targetType'] | null;
  bookId: string | null;
}

export const EMPTY_TAG_FILTER: TagFilter = {
  query: '',
  state: null,
  classId: null,
  targetType: null,
  bookId: null,
};

export interface TagIndexEntry {
  tag: Tag;
  /** Starts with the student's name, so it also sorts a class set. */
  searchKey: string;
  /** Ascending: the newest first, and archived tags after all others. */
  sortRank: number;
}

export function buildTagSearchKey(tag: Tag): string {
  return normalizeSearchText(
    `${tag.studentName ?? ''} ${tag.targetLabel} ${tag.codeValue} ${getShortCode(tag.id)}`,
  );
}

export function buildTagIndexEntry(tag: Tag): TagIndexEntry {
  // Whole minutes keep the tags of one batch together.
  const createdMinute = Math.floor(Date.parse(tag.createdAt) / MINUTE_MS);
  const sortRank = (tag.state === 'archived' ? Number.MAX_SAFE_INTEGER : 0) - createdMinute;
  return { tag, searchKey: buildTagSearchKey(tag), sortRank };
}

export function compareTagIndexEntries(first: TagIndexEntry, second: TagIndexEntry): number {
  return first.sortRank - second.sortRank || (first.searchKey < second.searchKey ? -1 : 1);
}

/** Checks every criterion except `query`. */
export function matchesTagCriteria(tag: Tag, filter: TagFilter): boolean {
  return (
    (filter.state === null || tag.state === filter.state) &&
    (filter.classId === null || tag.classId === filter.classId) &&
    (filter.targetType === null || tag.targetType === filter.targetType) &&
    (filter.bookId === null || tag.targetId === filter.bookId)
  );
}
