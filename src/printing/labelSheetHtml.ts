import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';

import type { LabelSheet } from '../constants/labelSheets';
import { createBox, insetBox } from '../domain/labels/geometry';
import { layoutLabel } from '../domain/labels/layoutLabel';
import type { LabelPage } from '../domain/labels/pagination';
import { MAX_LABELS_PER_JOB } from '../domain/labels/pagination';
import { inks, strokeRect } from '../domain/labels/shapes';
import type { PrinterOffset } from '../domain/labels/sheets';
import { getLabelBox, getLabelSize } from '../domain/labels/sheets';
import type { Label } from '../domain/labels/types';
import type { PrintFonts } from './printFonts';
import { buildSvgDocument, buildSvgElements, formatNumber } from './svgPages';

const CUT_LINE_WIDTH_MM = 0.15;

interface LabelSheetOptions {
  /** The pages of one job from `planPrintJobs`. */
  pages: LabelPage<Label>[];
  sheet: LabelSheet;
  offset: PrinterOffset;
  fonts: PrintFonts;
  /** Awaited after each page, so the caller can show progress, or abort by rejecting. */
  onPageBuilt?(builtPageCount: number): Promise<void>;
}

function buildLabelSvg({ template, content }: Label, sheet: LabelSheet): string {
  const size = getLabelSize(sheet);
  const { elements, problem } = layoutLabel(template, content, size);
  if (problem) {
    throw new RangeError(
      `template ${template.id} cannot be printed on sheet ${sheet.id}: ${problem}`,
    );
  }
  const cutLineBox = insetBox(createBox(size), -CUT_LINE_WIDTH_MM / 2);
  const cutLines = sheet.hasCutLines
    ? [strokeRect(cutLineBox, inks.guide, CUT_LINE_WIDTH_MM, 0)]
    : [];
  return buildSvgElements([...cutLines, ...elements]);
}

/** Builds one print job. Rejects if `layoutLabel` reports a problem for any of its labels. */
export async function buildLabelSheetHtml({
  pages,
  sheet,
  offset,
  fonts,
  onPageBuilt,
}: LabelSheetOptions): Promise<string> {
  const labelCount = sumBy(pages, page => page.labels.length);
  if (labelCount < 1 || labelCount > MAX_LABELS_PER_JOB) {
    throw new RangeError(
      `labelCount must be between 1 and ${MAX_LABELS_PER_JOB}, got ${labelCount}`,
    );
  }
  // The copies of a tag are one object, so each tag is laid out and encoded once.
  const getLabelSvg = memoize((label: Label) => buildLabelSvg(label, sheet));
  const svgPages: string[] = [];
  for (const { labels, firstLabelIndex } of pages) {
    const groups = labels.map((label, index) => {
      const { x, y } = getLabelBox(sheet, firstLabelIndex + index, offset);
      return `<g transform="translate(${formatNumber(x)} ${formatNumber(y)})">${getLabelSvg(label)}</g>`;
    });
    svgPages.push(groups.join(''));
    await onPageBuilt?.(svgPages.length);
  }
  return buildSvgDocument({ title: 'Labels', fonts, paperSize: sheet.paperSize, pages: svgPages });
}
