import { allocateCode } from '../allocateCode';
import { createBox, INK_MARGIN_MM } from '../geometry';
import { inks } from '../shapes';
import { layoutTextStack } from '../textStack';
import type { LabelDesign } from '../types';
import { createAccent, createNameAndTitle } from './textBlocks';

/** Text and a code with no ornament, for the smallest sheets. */
export const drawMiniLabel: LabelDesign = (content, size) => {
  const scale = Math.min(size.height / 12.7, size.width / 40);
  const isQrCode = content.code?.symbology === 'qr';
  const allocation = allocateCode(content.code, {
    frame: createBox(size),
    padding: Math.max(INK_MARGIN_MM * scale, INK_MARGIN_MM),
    qrSize: 9.6 * scale,
    position: isQrCode ? 'left' : 'bottom',
    align: 'center',
  });
  if (!allocation) {
    return null;
  }
  const footer = {
    ...createAccent(null, 1.9 * scale, inks.teal),
    fields: [content.className, content.schoolName],
  };
  return [
    ...layoutTextStack(
      [...createNameAndTitle(content, 3.4 * scale), footer],
      allocation.textBox,
      isQrCode ? 'left' : 'center',
    ),
    ...allocation.codeElements,
  ];
};
