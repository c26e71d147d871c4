import type { LabelSheet } from '../src/constants/labelSheets';
import { LABEL_SHEETS } from '../src/constants/labelSheets';
import { getTagTemplate } from '../src/constants/tagTemplates';
import type { Label, LabelContent } from '../src/domain/labels/types';
import type { TagCode } from '../src/domain/tagCode';

export const CODES = {
  isbnQr: { symbology: 'qr', payload: '9780064400558#T-1a2b3c4d' },
  shortQr: { symbology: 'qr', payload: 'T-1a2b3c4d' },
  ean13: { symbology: 'ean13', payload: '9780064400558' },
  code128: { symbology: 'code128', payload: 'T-1a2b3c4d' },
} satisfies Record<string, TagCode>;

/** 46 characters. */
export const LONG_NAME = 'Maximiliana Wolfeschlegelstein-Featherstonhaug';
/** 186 characters. */
export const LONG_TITLE = 'The Strange and Surprising Adventures of a Mariner '
  .repeat(4)
  .slice(0, 186);

export function buildLabel(
  templateId: string = 'book-label',
  content: Partial<LabelContent> = {},
  copies: number = 1,
): Label & { copies: number } {
  return {
    template: getTagTemplate(templateId),
    copies,
    content: {
      targetType: 'book',
      targetLabel: "Charlotte's Web",
      studentName: 'Amara Okafor',
      className: '4B',
      schoolName: 'Riverside Primary',
      code: CODES.isbnQr,
      ...content,
    },
  };
}

export function getSheet(sheetId: string): LabelSheet {
  const sheet = LABEL_SHEETS.find(({ id }) => id === sheetId);
  if (!sheet) {
    throw new Error(`sheetId must name a label sheet, got ${sheetId}`);
  }
  return sheet;
}
