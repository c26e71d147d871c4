import clamp from 'lodash/clamp';

import { allocateCode } from '../allocateCode';
import { createBox, insetBox, splitRows } from '../geometry';
import { fillRect, inks } from '../shapes';
import { layoutTextStack } from '../textStack';
import type { LabelDesign } from '../types';
import { createAccent, createDetail, createSubheading } from './textBlocks';

const SIDE_MARGIN_MM = 4;

/** Black ink only: the school as a ruled masthead above the title and a large code. */
export const drawLibraryLabel: LabelDesign = (content, size) => {
  const scale = Math.min(size.height / 36, size.width / 63);
  const padding = clamp(2.6 * scale, 1.7, SIDE_MARGIN_MM);
  const [header, frame] = splitRows(createBox(size), padding + 6.6 * scale);
  const [, masthead] = splitRows(insetBox(header, SIDE_MARGIN_MM, 0), padding);
  const [schoolBox, rule] = splitRows(masthead, masthead.height - 0.3);
  const isQrCode = content.code?.symbology === 'qr';
  const allocation = allocateCode(content.code, {
    frame: insetBox(frame, SIDE_MARGIN_MM - padding, 0),
    padding,
    qrSize: 18 * scale,
    position: isQrCode ? 'right' : 'bottom',
    align: 'center',
  });
  if (!allocation) {
    return null;
  }
  const textScale = Math.max(scale, 0.95);
  const blocks = [
    createSubheading(content.targetLabel, (content.code ? 4 : 5.4) * textScale),
    createDetail([content.studentName, content.className], 2.9 * textScale),
  ];
  return [
    ...layoutTextStack(
      [createAccent(content.schoolName, 4 * scale, inks.text)],
      schoolBox,
      'center',
    ),
    fillRect(rule, inks.text),
    ...layoutTextStack(blocks, allocation.textBox, isQrCode ? 'left' : 'center'),
    ...allocation.codeElements,
  ];
};
