import { allocateCode } from '../allocateCode';
import type { Box } from '../geometry';
import { getInkBox, insetBox, splitColumns, splitRows } from '../geometry';
import { fillRect, inks, strokeRect } from '../shapes';
import { layoutTextStack } from '../textStack';
import type { LabelDesign, LabelElement } from '../types';
import { createAccent, createDetail, createSubheading } from './textBlocks';

const BORDER_WIDTH_MM = 0.6;
const RULE_WIDTH_MM = 0.25;

function drawRuledRow(
  caption: string,
  value: string | null,
  row: Box,
  scale: number,
): LabelElement[] {
  const [line, rule] = splitRows(row, row.height - RULE_WIDTH_MM);
  const [, writingBox] = splitRows(line, Math.max(line.height - 7 * scale, 0));
  const [captionBox, valueBox] = splitColumns(writingBox, 13 * scale);
  return [
    fillRect(rule, inks.paleBlue),
    ...layoutTextStack([createDetail([caption], 2.9 * scale)], captionBox),
    ...layoutTextStack([createSubheading(value, 4.8 * scale)], valueBox),
  ];
}

/** Ruled like an exercise book. A field without a value leaves its line free for handwriting. */
export const drawNotebookLabel: LabelDesign = (content, size) => {
  const scale = Math.min(size.height / 48, size.width / 100);
  const border = insetBox(getInkBox(size), 0.5);
  const allocation = allocateCode(content.code, {
    frame: insetBox(border, BORDER_WIDTH_MM),
    padding: 4 * scale,
    qrSize: 18 * scale,
  });
  if (!allocation) {
    return null;
  }
  const [schoolBox, rowsBox] = splitRows(allocation.textBox, 6 * scale);
  const rows = [
    { caption: 'Name', value: content.studentName },
    { caption: 'Title', value: content.targetLabel },
    { caption: 'Class', value: content.className },
  ];
  const rowHeight = rowsBox.height / rows.length;
  return [
    strokeRect(border, inks.blue, BORDER_WIDTH_MM, 3 * scale),
    ...layoutTextStack([createAccent(content.schoolName, 3.9 * scale, inks.blue)], schoolBox),
    ...rows.flatMap(({ caption, value }, index) =>
      drawRuledRow(
        caption,
        value,
        { ...rowsBox, y: rowsBox.y + index * rowHeight, height: rowHeight },
        scale,
      ),
    ),
    fillRect(
      {
        ...rowsBox,
        x: rowsBox.x + 10.8 * scale,
        y: rowsBox.y + 1,
        width: RULE_WIDTH_MM,
        height: rowsBox.height,
      },
      inks.coral,
    ),
    ...allocation.codeElements,
  ];
};
