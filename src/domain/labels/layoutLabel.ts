import { LABEL_SHEETS } from '../../constants/labelSheets';
import type { TagTemplate, TemplateId } from '../../constants/tagTemplates';
import { drawBoldBookplate } from './designs/boldBookplate';
import { drawBookLabel } from './designs/bookLabel';
import { drawClassicBookplate } from './designs/classicBookplate';
import { drawClassTab } from './designs/classTab';
import { drawFolderTab } from './designs/folderTab';
import { drawLibraryLabel } from './designs/libraryLabel';
import { drawMiniLabel } from './designs/miniLabel';
import { drawMonogramSticker } from './designs/monogramSticker';
import { drawNotebookLabel } from './designs/notebookLabel';
import { drawPageSticker } from './designs/pageSticker';
import { drawShelfBookplate } from './designs/shelfBookplate';
import type { Size } from './geometry';
import type { LabelContent, LabelDesign, LabelElement } from './types';

const DESIGNS: Record<TemplateId, LabelDesign> = {
  'book-label': drawBookLabel,
  'classic-bookplate': drawClassicBookplate,
  'folder-tab': drawFolderTab,
  'page-sticker': drawPageSticker,
  'library-label': drawLibraryLabel,
  'bold-bookplate': drawBoldBookplate,
  'notebook-label': drawNotebookLabel,
  'shelf-bookplate': drawShelfBookplate,
  'class-tab': drawClassTab,
  'monogram-sticker': drawMonogramSticker,
  'mini-label': drawMiniLabel,
};

/** White space, control characters, and the direction overrides that could reorder a line. */
const BLANK_PATTERN = /[\s\p{Cc}\u202A-\u202E\u2066-\u2069]+/gu;

/** `labelTooSmall`: the size is below that of the template's sheets, whatever the code. */
export type LabelProblem = 'codeDoesNotFit' | 'labelTooSmall';

export type LabelLayout =
  { elements: LabelElement[]; problem: null } | { elements: null; problem: LabelProblem };

function normalizeField(field: string | null): string {
  return (field ?? '').replace(BLANK_PATTERN, ' ').trim();
}

function normalizeContent(content: LabelContent): LabelContent {
  return {
    ...content,
    targetLabel: normalizeField(content.targetLabel),
    studentName: normalizeField(content.studentName) || null,
    className: normalizeField(content.className) || null,
    schoolName: normalizeField(content.schoolName),
  };
}

export function isLargeEnough(template: TagTemplate, size: Size): boolean {
  const sheets = LABEL_SHEETS.filter(sheet => template.sheetIds.some(id => id === sheet.id));
  return (
    sheets.some(sheet => sheet.labelWidthMm <= size.width) &&
    sheets.some(sheet => sheet.labelHeightMm <= size.height)
  );
}

/** Lays out one label in millimetres. The preview and the PDF both draw this result. */
export function layoutLabel(template: TagTemplate, content: LabelContent, size: Size): LabelLayout {
  if (!isLargeEnough(template, size)) {
    return { elements: null, problem: 'labelTooSmall' };
  }
  const elements = DESIGNS[template.id](normalizeContent(content), size);
  return elements ? { elements, problem: null } : { elements: null, problem: 'codeDoesNotFit' };
}
