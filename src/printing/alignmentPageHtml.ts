import range from 'lodash/range';

import type { LabelSheet } from '../constants/labelSheets';
import { PAPER_SIZES } from '../constants/labelSheets';
import type { Box, Point } from '../domain/labels/geometry';
import { centerBox, getCenter, insetBox, splitRows } from '../domain/labels/geometry';
import { fillRect, inks, strokeRect } from '../domain/labels/shapes';
import type { PrinterOffset } from '../domain/labels/sheets';
import {
  describePrinterOffset,
  formatSignedNumber,
  getLabelBox,
  getLabelsPerPage,
  MAX_PRINTER_OFFSET_MM,
} from '../domain/labels/sheets';
import type { TextBlock } from '../domain/labels/textStack';
import { layoutTextStack } from '../domain/labels/textStack';
import type { LabelElement } from '../domain/labels/types';
import type { PrintFonts } from './printFonts';
import { buildSvgDocument, buildSvgElements } from './svgPages';

const RULER_LENGTH_MM = 100;
const LINE_WIDTH_MM = 0.15;
const OUTLINE_WIDTH_MM = 0.25;
const STEP_HEIGHT_MM = 6.8;
const STEPS = [
  `Measure the ruler below. If it isn’t ${RULER_LENGTH_MM} mm, print again at “Actual size”.`,
  'Lay this page on a sheet of labels and hold both up to the light.',
  'If the outlines sit on the labels, your printer is ready.',
  'If not, look at the real label behind the shaded one.',
  'Read the small scale at its right edge, and enter that number as “Across”.',
  'Read the small scale at its bottom edge, and enter that number as “Down”.',
];

interface AlignmentPageOptions {
  sheet: LabelSheet;
  offset: PrinterOffset;
  fonts: PrintFonts;
}

function drawCaption(text: string, center: Point): LabelElement[] {
  const block: TextBlock = { fields: [text], fontSize: 2.4, weight: 'semiBold', color: inks.text };
  return layoutTextStack([block], centerBox(center, 14, 4), 'center');
}

function getTickLength(valueMm: number): number {
  return valueMm % 5 === 0 ? 3.5 : 2;
}

/** Draws a tick per millimetre from `minMm` to `maxMm`, with 0 at `origin`. */
function drawScale(axis: 'x' | 'y', origin: Point, minMm: number, maxMm: number): LabelElement[] {
  const isSigned = minMm < 0;
  return range(minMm, maxMm + 1).flatMap(valueMm => {
    const length = getTickLength(valueMm);
    const center = { ...origin, [axis]: origin[axis] + valueMm };
    const tick =
      axis === 'x'
        ? centerBox(center, LINE_WIDTH_MM, length)
        : centerBox(center, length, LINE_WIDTH_MM);
    const captionCenter =
      axis === 'x' ? { ...center, y: center.y + 3.6 } : { ...center, x: center.x + 4.4 };
    const hasCaption = valueMm % (isSigned ? 5 : 10) === 0;
    const caption = isSigned ? formatSignedNumber(valueMm) : String(valueMm);
    return [fillRect(tick, inks.code), ...(hasCaption ? drawCaption(caption, captionCenter) : [])];
  });
}

/** The scales ignore the saved offset, so a reading is the new offset and not a correction. */
function drawOffsetScales(label: Box): LabelElement[] {
  const center = getCenter(label);
  const limit = MAX_PRINTER_OFFSET_MM;
  return [
    ...drawScale('x', { x: label.x + label.width, y: center.y - 1.5 }, -limit, limit),
    ...drawScale('y', { x: center.x, y: label.y + label.height }, -limit, limit),
  ];
}

function drawInstructions(sheet: LabelSheet, offset: PrinterOffset): LabelElement[] {
  const paper = PAPER_SIZES[sheet.paperSize];
  const panel = centerBox({ x: paper.widthMm / 2, y: paper.heightMm * 0.6 }, 164, 84);
  const [headerBox, body] = splitRows(insetBox(panel, 9, 7), 17);
  const summary = describePrinterOffset(offset);
  const header: TextBlock[] = [
    { fields: ['Printer alignment'], fontSize: 6.5, weight: 'extraBold', color: inks.indigo },
    { fields: [sheet.name, summary], fontSize: 3.2, weight: 'semiBold', color: inks.muted },
  ];
  const steps = STEPS.flatMap((step, index) =>
    layoutTextStack(
      [{ fields: [`${index + 1}. ${step}`], fontSize: 3.4, weight: 'medium', color: inks.text }],
      { ...body, y: body.y + index * STEP_HEIGHT_MM, height: STEP_HEIGHT_MM },
    ),
  );
  const rulerOrigin = { x: (paper.widthMm - RULER_LENGTH_MM) / 2, y: body.y + body.height - 5 };
  return [
    fillRect(panel, inks.paper, 4),
    strokeRect(panel, inks.indigo, 0.4, 4),
    ...layoutTextStack(header, headerBox),
    ...steps,
    ...drawScale('x', rulerOrigin, 0, RULER_LENGTH_MM),
  ];
}

/** Builds a test page for plain paper: label outlines at `offset`, a ruler and two offset scales. */
export function buildAlignmentPageHtml({ sheet, offset, fonts }: AlignmentPageOptions): string {
  const outlines = range(getLabelsPerPage(sheet)).map(index =>
    strokeRect(getLabelBox(sheet, index, offset), inks.guide, OUTLINE_WIDTH_MM, 1.5),
  );
  const elements = [
    fillRect(getLabelBox(sheet, 0, offset), inks.paleYellow, 1.5),
    ...outlines,
    ...drawOffsetScales(getLabelBox(sheet, 0)),
    ...drawInstructions(sheet, offset),
  ];
  return buildSvgDocument({
    title: 'Printer alignment',
    fonts,
    paperSize: sheet.paperSize,
    pages: [buildSvgElements(elements)],
  });
}
