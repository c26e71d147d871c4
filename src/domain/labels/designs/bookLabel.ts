import { allocateCode } from '../allocateCode';
import { centerBox, createBox, getCenter, getInkBox, splitColumns } from '../geometry';
import { fillRect, inks } from '../shapes';
import { layoutTextStack } from '../textStack';
import type { LabelDesign } from '../types';
import { createDetail, createNameAndTitle } from './textBlocks';

/** An indigo stripe, the name and title at the top, and the class and school at the foot. */
export const drawBookLabel: LabelDesign = (content, size) => {
  const scale = Math.min(size.height / 25.4, size.width / 56);
  const [stripe] = splitColumns(getInkBox(size), 2.2);
  const [, frame] = splitColumns(createBox(size), stripe.x + stripe.width);
  const allocation = allocateCode(content.code, {
    frame,
    padding: 2.9 * scale,
    qrSize: Math.min(17 * scale, size.width * 0.25),
  });
  if (!allocation) {
    return null;
  }
  const { textBox, codeElements } = allocation;
  const textScale = content.code ? scale : scale * 1.15;
  const footer = createDetail([content.className, content.schoolName], 2.6 * textScale);
  const blocks = [...createNameAndTitle(content, 4.8 * textScale), { ...footer, isFooter: true }];
  // On a tall label the text stays together instead of spreading to the edges.
  const textHeight = Math.min(textBox.height, 19.6 * textScale);
  return [
    fillRect(stripe, inks.indigo, stripe.width / 2),
    ...layoutTextStack(blocks, centerBox(getCenter(textBox), textBox.width, textHeight)),
    ...codeElements,
  ];
};
