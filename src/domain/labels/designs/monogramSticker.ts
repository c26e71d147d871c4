import { subjectColors } from '../../../constants/theme';
import { allocateCode } from '../allocateCode';
import { centerBox, createBox, getCenter, insetBox, splitColumns } from '../geometry';
import { fillStar, inks, strokeRect } from '../shapes';
import { layoutTextStack } from '../textStack';
import type { LabelDesign } from '../types';
import { createDetail, createHeading, createNameAndTitle, getInitial } from './textBlocks';

/** A rosette with the initial. Its colour follows the initial, so a class set is varied. */
export const drawMonogramSticker: LabelDesign = (content, size) => {
  const scale = Math.min(size.height / 28, size.width / 64);
  const allocation = allocateCode(content.code, {
    frame: createBox(size),
    padding: 2.8 * scale,
    qrSize: 11.5 * scale,
    align: 'center',
  });
  if (!allocation) {
    return null;
  }
  const area = allocation.textBox;
  const diameter = Math.min(area.height, area.width * 0.34);
  const [rosetteColumn, textBox] = splitColumns(area, diameter + 2.2 * scale);
  const center = getCenter({ ...rosetteColumn, width: diameter });
  const ring = centerBox(center, diameter * 0.76);
  const initial = getInitial(content.studentName ?? content.targetLabel);
  const color = subjectColors[(initial.codePointAt(0) ?? 0) % subjectColors.length] ?? inks.indigo;
  const monogram = { ...createHeading(initial, diameter * 0.46), color: inks.paper };
  const textScale = content.code ? scale * 0.88 : scale;
  const blocks = [
    ...createNameAndTitle(content, 5 * textScale),
    createDetail([content.className, content.schoolName], 2.6 * textScale),
  ];
  return [
    fillStar(center, diameter / 2, 20, color, 0.9),
    strokeRect(ring, inks.paper, diameter * 0.018, ring.width / 2),
    ...layoutTextStack([monogram], insetBox(ring, diameter * 0.08), 'center'),
    ...layoutTextStack(blocks, textBox),
    ...allocation.codeElements,
  ];
};
