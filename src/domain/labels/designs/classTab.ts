import { allocateCode } from '../allocateCode';
import { createBox, getInkBox, insetBox, splitColumns } from '../geometry';
import { fillPolygon, inks } from '../shapes';
import { layoutTextStack } from '../textStack';
import type { LabelDesign } from '../types';
import { createDetail, createHeading, getInitial } from './textBlocks';

const LONG_CLASS_NAME_LENGTH = 5;

/** A violet arrow that carries the class, or the title's initial, and points at the title. */
export const drawClassTab: LabelDesign = (content, size) => {
  const scale = Math.min(size.height / 22, size.width / 96);
  const [arrow] = splitColumns(getInkBox(size), 20 * scale);
  const [arrowBody] = splitColumns(arrow, arrow.width * 0.8);
  const [, frame] = splitColumns(createBox(size), arrow.x + arrow.width);
  const allocation = allocateCode(content.code, {
    frame,
    padding: 2.4 * scale,
    qrSize: 15 * scale,
  });
  if (!allocation) {
    return null;
  }
  const bottom = arrow.y + arrow.height;
  const shoulderX = arrowBody.x + arrowBody.width;
  const points = [
    { x: arrow.x, y: arrow.y },
    { x: shoulderX, y: arrow.y },
    { x: arrow.x + arrow.width, y: size.height / 2 },
    { x: shoulderX, y: bottom },
    { x: arrow.x, y: bottom },
  ];
  const badgeText = content.className ?? getInitial(content.targetLabel);
  const badgeFontSize = (badgeText.length < LONG_CLASS_NAME_LENGTH ? 7.5 : 4) * scale;
  const badge = { ...createHeading(badgeText, badgeFontSize), color: inks.paper };
  const blocks = [
    createHeading(content.targetLabel, 6 * scale),
    createDetail([content.studentName, content.schoolName], 3 * scale),
  ];
  return [
    fillPolygon(points, inks.violet),
    ...layoutTextStack([badge], insetBox({ ...arrowBody, x: arrowBody.x + 0.6 }, 0.8), 'center'),
    ...layoutTextStack(blocks, allocation.textBox),
    ...allocation.codeElements,
  ];
};
