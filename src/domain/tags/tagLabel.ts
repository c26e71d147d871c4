import { getTagTemplate } from '../../constants/tagTemplates';
import type { Book, RecordValues, Tag } from '../../types/records';
import type { Label } from '../labels/types';
import { getCodeValue, getTagCode } from '../tagCode';

/** What the user chooses for a tag. Its code value follows from its id and its book. */
export type TagValues = Omit<RecordValues<'tags'>, 'codeValue' | 'state' | 'printedAt'>;

type IdentifiedTag = TagValues & Pick<Tag, 'id'>;

export interface TagLabel extends Label {
  tagId: string;
  copies: number;
}

/** Has the length of a real id, so a preview's code has the size of the printed one. */
export const PREVIEW_TAG_ID = '00000000-0000-4000-8000-000000000000';

/**
 * A tag follows the current title and ISBN of `book`. Without a book it takes its short code,
 * because the ISBN that it stored could open no book, or another one.
 */
export function getBookDerivedValues(
  tag: IdentifiedTag,
  book: Book | undefined,
): Pick<Tag, 'targetLabel' | 'codeValue'> {
  return {
    targetLabel: book?.title ?? tag.targetLabel,
    codeValue: getCodeValue(tag.id, book?.isbn ?? null),
  };
}

export function buildTagLabel(
  tag: IdentifiedTag,
  book: Book | undefined,
  className: string | undefined,
): TagLabel {
  const { targetLabel, codeValue } = getBookDerivedValues(tag, book);
  return {
    tagId: tag.id,
    copies: tag.copies,
    template: getTagTemplate(tag.templateId),
    content: {
      targetType: tag.targetType,
      targetLabel,
      studentName: tag.studentName,
      className: className ?? null,
      schoolName: tag.schoolName,
      code: getTagCode({ id: tag.id, codeType: tag.codeType, codeValue }),
    },
  };
}

/** True if the printed barcode holds an ISBN that `book` no longer has. QR codes stay valid. */
export function hasOutdatedBarcode(tag: Tag, book: Book | undefined): boolean {
  const code = getTagCode(tag);
  return tag.state === 'printed' && code?.symbology === 'ean13' && code.payload !== book?.isbn;
}
