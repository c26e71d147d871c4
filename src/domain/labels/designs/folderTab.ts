import { allocateCode } from '../allocateCode';
import { createBox, getInkBox, splitRows } from '../geometry';
import { fillRect, inks } from '../shapes';
import { layoutTextStack } from '../textStack';
import type { LabelDesign } from '../types';
import { createDetail, createHeading } from './textBlocks';

/** A green top edge above the folder's title, which reads from across a drawer. */
export const drawFolderTab: LabelDesign = (content, size) => {
  const scale = Math.sqrt(size.height / 17);
  const [stripe] = splitRows(getInkBox(size), 1.4 * scale);
  const [, frame] = splitRows(createBox(size), stripe.y + stripe.height);
  const allocation = allocateCode(content.code, {
    frame,
    padding: 1.8 * scale ** 2,
    qrSize: 11 * scale,
  });
  if (!allocation) {
    return null;
  }
  const blocks = [
    createHeading(content.targetLabel, 5 * scale),
    createDetail([content.studentName, content.className, content.schoolName], 2.6 * scale),
  ];
  return [
    fillRect(stripe, inks.green, stripe.height / 2),
    ...layoutTextStack(blocks, allocation.textBox),
    ...allocation.codeElements,
  ];
};
