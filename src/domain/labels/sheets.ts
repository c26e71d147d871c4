import type { LabelSheet, PaperSize } from '../../constants/labelSheets';
import { LABEL_SHEETS, PAPER_SIZES } from '../../constants/labelSheets';
import type { TagTemplate } from '../../constants/tagTemplates';
import type { Box, Size } from './geometry';

/** Regions whose standard paper is US Letter. */
const LETTER_REGION_PATTERN = /[-_](BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)(?![a-z])/;
/** Keeps cut lines outside the border that office printers cannot print. */
const PLAIN_PAPER_MARGIN_MM = 4.5;

/** Shifts everything on the page: positive values move it right and down. */
export interface PrinterOffset {
  xMm: number;
  yMm: number;
}

export const NO_PRINTER_OFFSET: PrinterOffset = { xMm: 0, yMm: 0 };
export const MAX_PRINTER_OFFSET_MM = 5;

export function formatSignedNumber(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace('-', '−');
}

export function describePrinterOffset({ xMm, yMm }: PrinterOffset): string {
  return `Across ${formatSignedNumber(xMm)} mm, down ${formatSignedNumber(yMm)} mm`;
}

/** `locale` is a language tag such as `en-US`, and defaults to the device's. */
export function getDefaultPaperSize(
  locale: string = Intl.DateTimeFormat().resolvedOptions().locale,
): PaperSize {
  return LETTER_REGION_PATTERN.test(locale) ? 'Letter' : 'A4';
}

export function getTemplateSize(template: TagTemplate): Size {
  return { width: template.widthMm, height: template.heightMm };
}

export function getLabelSize(sheet: LabelSheet): Size {
  return { width: sheet.labelWidthMm, height: sheet.labelHeightMm };
}

export function getLabelsPerPage(sheet: LabelSheet): number {
  return sheet.columnCount * sheet.rowCount;
}

/** Returns the position on the page of the label at `index`, counted from 0 along the rows. */
export function getLabelBox(
  sheet: LabelSheet,
  index: number,
  offset: PrinterOffset = NO_PRINTER_OFFSET,
): Box {
  return {
    x: sheet.marginLeftMm + (index % sheet.columnCount) * sheet.pitchXMm + offset.xMm,
    y: sheet.marginTopMm + Math.floor(index / sheet.columnCount) * sheet.pitchYMm + offset.yMm,
    ...getLabelSize(sheet),
  };
}

/** Centres as many labels of `size` as fit on plain paper. Neighbours share a cut line. */
function createPlainSheet(paperSize: PaperSize, size: Size): LabelSheet {
  const paper = PAPER_SIZES[paperSize];
  const columnCount = Math.floor((paper.widthMm - 2 * PLAIN_PAPER_MARGIN_MM) / size.width);
  const rowCount = Math.floor((paper.heightMm - 2 * PLAIN_PAPER_MARGIN_MM) / size.height);
  return {
    id: `plain-${paperSize}`,
    name: `Plain ${paper.name}`,
    paperSize,
    labelWidthMm: size.width,
    labelHeightMm: size.height,
    columnCount,
    rowCount,
    marginLeftMm: (paper.widthMm - columnCount * size.width) / 2,
    marginTopMm: (paper.heightMm - rowCount * size.height) / 2,
    pitchXMm: size.width,
    pitchYMm: size.height,
    hasCutLines: true,
  };
}

function getLargestSize(templates: readonly TagTemplate[]): Size {
  if (templates.length === 0) {
    throw new RangeError('templates must have at least 1 element, got 0');
  }
  return {
    width: Math.max(...templates.map(template => template.widthMm)),
    height: Math.max(...templates.map(template => template.heightMm)),
  };
}

/** Lists the label sheets that all `templates` fit, in the first one's order, then plain paper. */
export function listSheets(templates: readonly TagTemplate[]): LabelSheet[] {
  const size = getLargestSize(templates);
  const labelSheets = (templates[0]?.sheetIds ?? [])
    .filter(sheetId => templates.every(template => template.sheetIds.includes(sheetId)))
    .flatMap(sheetId => LABEL_SHEETS.filter(sheet => sheet.id === sheetId));
  return [...labelSheets, createPlainSheet('Letter', size), createPlainSheet('A4', size)];
}

export function getDefaultSheet(
  templates: readonly TagTemplate[],
  paperSize: PaperSize,
): LabelSheet {
  return (
    listSheets(templates).find(sheet => sheet.paperSize === paperSize) ??
    createPlainSheet(paperSize, getLargestSize(templates))
  );
}
