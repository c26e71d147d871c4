import type { LabelSheet } from '../../constants/labelSheets';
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
import { getLabelSize, listSheets } from './sheets';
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

export interface LabelProblem {
  /** `labelTooSmall`: the size is below that of the template's sheets, whatever the code. */
  type: 'codeDoesNotFit' | 'labelTooSmall';
  /** True if the label fits this size with a QR code in place of its barcode. */
  canUseQrCode: boolean;
  /** The template's sheets on which the label fits as it is. */
  fittingSheets: LabelSheet[];
}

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

function isLargeEnough(template: TagTemplate, size: Size): boolean {
  const sheets = LABEL_SHEETS.filter(sheet => template.sheetIds.some(id => id === sheet.id));
  return (
    sheets.some(sheet => sheet.labelWidthMm <= size.width) &&
    sheets.some(sheet => sheet.labelHeightMm <= size.height)
  );
}

/** Lays out one label in millimetres. The preview and the PDF both draw this result. */
export function layoutLabel(
  template: TagTemplate,
  rawContent: LabelContent,
  size: Size,
): LabelLayout {
  const content = normalizeContent(rawContent);
  const drawLabel = DESIGNS[template.id];
  const isSizeValid = isLargeEnough(template, size);
  const elements = isSizeValid ? drawLabel(content, size) : null;
  if (elements) {
    return { elements, problem: null };
  }
  const qrContent: LabelContent = {
    ...content,
    code: content.code && { ...content.code, symbology: 'qr' },
  };
  const problem: LabelProblem = {
    type: isSizeValid ? 'codeDoesNotFit' : 'labelTooSmall',
    canUseQrCode: isSizeValid && drawLabel(qrContent, size) !== null,
    fittingSheets: listSheets([template]).filter(sheet => drawLabel(content, getLabelSize(sheet))),
  };
  return { elements: null, problem };
}

/** Words `problem` for the user. */
export function describeLabelProblem(problem: LabelProblem): string {
  if (problem.type === 'labelTooSmall') {
    return 'This label is too small for the template. Choose a larger label.';
  }
  const remedy = problem.canUseQrCode ? 'Use a QR code or a larger label.' : 'Use a larger label.';
  return `This code would be too small to scan. ${remedy}`;
}
