import { allocateCode } from '../allocateCode';
import type { Box } from '../geometry';
import { getInkBox, insetBox, splitRows } from '../geometry';
import { fillStar, inks, strokeRect } from '../shapes';
import { layoutTextStack } from '../textStack';
import type { LabelDesign, LabelElement } from '../types';
import {
  createAccent,
  createDetail,
  createHeading,
  createSubheading,
  getOwnership,
} from './textBlocks';

function drawCornerOrnaments({ x, y, width, height }: Box, radius: number): LabelElement[] {
  return [x, x + width].flatMap(cornerX =>
    [y, y + height].map(cornerY =>
      fillStar({ x: cornerX, y: cornerY }, radius, 4, inks.amber, 0.36),
    ),
  );
}

/** A double amber frame with corner ornaments around a centred inscription. */
export const drawClassicBookplate: LabelDesign = (content, size) => {
  const scale = Math.min(size.height / 80, size.width / 100);
  const outerBorder = insetBox(getInkBox(size), 2 * scale);
  const innerBorder = insetBox(outerBorder, 1.7 * scale);
  const body = insetBox(innerBorder, 6.5 * scale, 3.5 * scale);
  const [frame, footerBox] = splitRows(body, body.height - 5.5 * scale);
  const allocation = allocateCode(content.code, {
    frame,
    padding: 1,
    qrSize: 18 * scale,
    position: 'bottom',
    align: 'center',
  });
  if (!allocation) {
    return null;
  }
  const { owner, details } = getOwnership(content);
  const textScale = content.code ? scale : scale * 1.15;
  const inscription = [
    createAccent(`This ${content.targetType} belongs to`, 4.4 * textScale, inks.amber),
    createHeading(owner, 9.5 * textScale),
    createSubheading(content.targetLabel, 4.2 * textScale),
  ];
  return [
    strokeRect(outerBorder, inks.amber, 0.8 * scale, 3 * scale),
    strokeRect(innerBorder, inks.amber, 0.3 * scale, 1.6 * scale),
    ...drawCornerOrnaments(insetBox(innerBorder, 3.8 * scale), 2.2 * scale),
    ...layoutTextStack(inscription, allocation.textBox, 'center'),
    ...layoutTextStack([createDetail(details, 3.8 * scale)], footerBox, 'center'),
    ...allocation.codeElements,
  ];
};
