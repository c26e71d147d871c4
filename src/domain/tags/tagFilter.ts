import type { Tag } from '../../types/records';
import { getShortCode } from '../tagCode';
import { normalizeSearchText } from '../text';

const MINUTE_MS = 60_000;
/** Any minute since 1970 subtracted from it leaves ten digits, which sort as text. */
const MAX_MINUTE = 9_999_999_999;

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
  searchKey: string;
}

export function buildTagSearchKey(tag: Tag): string {
  return normalizeSearchText(
    `${tag.studentName ?? ''} ${tag.targetLabel} ${tag.codeValue} ${getShortCode(tag.id)}`,
  );
}

export function buildTagIndexEntry(tag: Tag): TagIndexEntry {
  return { tag, searchKey: buildTagSearchKey(tag) };
}

/** Sorts archived tags last, then the newest first, and one batch by student and title. */
export function buildTagSortKey(tag: Tag): string {
  const stateRank = tag.state === 'archived' ? 1 : 0;
  // Whole minutes keep the tags of one batch together.
  const ageRank = MAX_MINUTE - Math.floor(Date.parse(tag.createdAt) / MINUTE_MS);
  return `${stateRank}${ageRank}${buildTagSearchKey(tag)}${tag.id}`;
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
