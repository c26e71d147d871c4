import type { Tag } from '../../types/records';

export const TAG_STATE_NAMES: Record<Tag['state'], string> = {
  draft: 'Draft',
  printed: 'Printed',
  archived: 'Archived',
};

export const TARGET_TYPE_NAMES: Record<Tag['targetType'], string> = {
  book: 'Book',
  folder: 'Folder',
  file: 'File',
  page: 'Page',
};

export const CODE_TYPE_NAMES: Record<Tag['codeType'], string> = {
  none: 'No code',
  qr: 'QR',
  barcode: 'Barcode',
};

export const TAG_STATE_OPTIONS = (['draft', 'printed', 'archived'] as const).map(value => ({
  value,
  label: TAG_STATE_NAMES[value],
}));

export const TARGET_TYPE_OPTIONS = (['book', 'folder', 'file', 'page'] as const).map(value => ({
  value,
  label: TARGET_TYPE_NAMES[value],
}));
