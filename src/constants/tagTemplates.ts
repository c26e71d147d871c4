import type { CodeType } from '../domain/tagCode';
import type { LabelSheetId } from './labelSheets';

export type TemplateId =
  | 'book-label'
  | 'classic-bookplate'
  | 'folder-tab'
  | 'page-sticker'
  | 'library-label'
  | 'bold-bookplate'
  | 'notebook-label'
  | 'shelf-bookplate'
  | 'class-tab'
  | 'monogram-sticker'
  | 'mini-label';

export type TemplateKind = 'label' | 'bookplate' | 'tab' | 'sticker';

type TemplateField = 'studentName' | 'targetLabel' | 'className' | 'schoolName' | 'code';

export interface TagTemplate {
  id: TemplateId;
  name: string;
  kind: TemplateKind;
  /** The size in the gallery and on plain paper. On a label sheet, the sheet's size applies. */
  widthMm: number;
  heightMm: number;
  fields: readonly TemplateField[];
  /** The sheets that the template fits. The first of each paper size is its default. */
  sheetIds: readonly LabelSheetId[];
  defaultCodeType: CodeType;
}

const ALL_FIELDS: readonly TemplateField[] = [
  'studentName',
  'targetLabel',
  'className',
  'schoolName',
  'code',
];

export const TAG_TEMPLATES: readonly [TagTemplate, ...TagTemplate[]] = [
  {
    id: 'book-label',
    name: 'Book label',
    kind: 'label',
    widthMm: 66.68,
    heightMm: 25.4,
    fields: ALL_FIELDS,
    sheetIds: ['5160', 'L7160', 'L7159', '5161', 'L7163'],
    defaultCodeType: 'qr',
  },
  {
    id: 'classic-bookplate',
    name: 'Classic bookplate',
    kind: 'bookplate',
    widthMm: 101.6,
    heightMm: 84.667,
    fields: ALL_FIELDS,
    sheetIds: ['5164', 'L7166', 'L7165', '5395'],
    defaultCodeType: 'qr',
  },
  {
    id: 'folder-tab',
    name: 'Folder tab',
    kind: 'tab',
    widthMm: 87.312,
    heightMm: 16.933,
    fields: ALL_FIELDS,
    sheetIds: ['5366', '5161', 'L7163'],
    defaultCodeType: 'qr',
  },
  {
    id: 'page-sticker',
    name: 'Page sticker',
    kind: 'sticker',
    widthMm: 38.1,
    heightMm: 21.17,
    fields: ['targetLabel', 'studentName', 'className', 'code'],
    sheetIds: ['L7651', '5167', '5160', 'L7159'],
    defaultCodeType: 'qr',
  },
  {
    id: 'library-label',
    name: 'Library label',
    kind: 'label',
    widthMm: 63.5,
    heightMm: 38.1,
    fields: ALL_FIELDS,
    sheetIds: ['L7160', '5160', 'L7159', '5163', 'L7163'],
    defaultCodeType: 'barcode',
  },
  {
    id: 'bold-bookplate',
    name: 'Bold bookplate',
    kind: 'bookplate',
    widthMm: 99.06,
    heightMm: 67.73,
    fields: ALL_FIELDS,
    sheetIds: ['L7165', '5395', '5163', '5164', 'L7166'],
    defaultCodeType: 'none',
  },
  {
    id: 'notebook-label',
    name: 'Notebook label',
    kind: 'label',
    widthMm: 101.6,
    heightMm: 50.8,
    fields: ALL_FIELDS,
    sheetIds: ['5163', 'L7163', '5395', 'L7165'],
    defaultCodeType: 'qr',
  },
  {
    id: 'shelf-bookplate',
    name: 'Bookshelf bookplate',
    kind: 'bookplate',
    widthMm: 99.06,
    heightMm: 67.73,
    fields: ALL_FIELDS,
    sheetIds: ['L7165', '5164', '5395', 'L7166'],
    defaultCodeType: 'qr',
  },
  {
    id: 'class-tab',
    name: 'Class tab',
    kind: 'tab',
    widthMm: 101.6,
    heightMm: 25.4,
    fields: ALL_FIELDS,
    sheetIds: ['5161', 'L7163', '5366'],
    defaultCodeType: 'qr',
  },
  {
    id: 'monogram-sticker',
    name: 'Monogram sticker',
    kind: 'sticker',
    widthMm: 64,
    heightMm: 33.86,
    fields: ALL_FIELDS,
    sheetIds: ['L7159', '5160', 'L7160', '5161', 'L7163'],
    defaultCodeType: 'none',
  },
  {
    id: 'mini-label',
    name: 'Mini label',
    kind: 'label',
    widthMm: 44.45,
    heightMm: 12.7,
    fields: ALL_FIELDS,
    sheetIds: ['5167', 'L7651', '5160', 'L7159'],
    defaultCodeType: 'qr',
  },
];

/** Falls back to the first template, because a newer app version may sync an unknown id. */
export function getTagTemplate(templateId: string): TagTemplate {
  return TAG_TEMPLATES.find(template => template.id === templateId) ?? TAG_TEMPLATES[0];
}
