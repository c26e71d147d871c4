import { buildTagLabel, type TagLabel } from '../domain/tags/tagLabel';
import type { Tag } from '../types/records';
import { useRecord } from './useRecord';

/** What `tag` prints now, with the current details of its book and class. */
export function useTagLabel(tag: Tag): TagLabel {
  const book = useRecord('books', tag.targetId);
  const classGroup = useRecord('classes', tag.classId);
  return buildTagLabel(tag, book, classGroup?.name);
}
