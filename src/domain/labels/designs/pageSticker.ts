import { allocateCode } from '../allocateCode';
import type { Box } from '../geometry';
import {
  createBox,
  getCenter,
  INK_MARGIN_MM,
  insetBox,
  splitColumns,
  splitRows,
} from '../geometry';
import { fillRect, fillStar, inks } from '../shapes';
import { layoutTextStack } from '../textStack';
import type { LabelDesign } from '../types';
import { createDetail, createHeading } from './textBlocks';

const MIN_HEIGHT_FOR_STAR_ABOVE_MM = 14;
/** A lower note, as above a barcode on 5167, needs all its height for the title and the name. */
const MIN_HEIGHT_FOR_PADDING_MM = 5.5;

/** Returns the star's square and the text's box: stacked in a tall note, otherwise side by side. */
function splitNote(box: Box, starSize: number): [Box, Box] {
  if (box.height >= MIN_HEIGHT_FOR_STAR_ABOVE_MM) {
    const [starRow, textBox] = splitRows(box, starSize);
    return [{ ...starRow, width: starSize }, textBox];
  }
  const side = Math.min(starSize, box.height);
  const [starColumn, textBox] = splitColumns(box, side + 1);
  return [insetBox({ ...starColumn, width: side }, 0, (box.height - side) / 2), textBox];
}

/** A yellow note with a star. The code stays on white paper beside it. */
export const drawPageSticker: LabelDesign = (content, size) => {
  const scale = Math.min(size.height / 19, size.width / 38);
  const allocation = allocateCode(content.code, {
    frame: createBox(size),
    padding: INK_MARGIN_MM,
    qrSize: 10.5 * scale,
    align: 'center',
  });
  if (!allocation) {
    return null;
  }
  const note = allocation.textBox;
  const paddingY =
    note.height < MIN_HEIGHT_FOR_PADDING_MM ? 0 : Math.min(1.4 * scale, note.height * 0.08);
  const inner = insetBox(note, 1.6 * scale, paddingY);
  const [starBox, textBox] = splitNote(inner, Math.max(4.4 * scale, 3.6));
  const blocks = [
    createHeading(content.targetLabel, Math.max(3.9 * scale, 3.2)),
    {
      ...createDetail([content.studentName, content.className], Math.max(2.3 * scale, 2)),
      color: inks.text,
    },
  ];
  return [
    fillRect(note, inks.paleYellow, 1.8 * scale),
    fillStar(getCenter(starBox), starBox.width / 2, 5, inks.amber),
    ...layoutTextStack(blocks, textBox),
    ...allocation.codeElements,
  ];
};
