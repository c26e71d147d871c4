import { allocateCode } from '../allocateCode';
import { getInkBox, insetBox, splitRows } from '../geometry';
import { fillRect, inks, strokeRect } from '../shapes';
import { layoutTextStack } from '../textStack';
import type { LabelDesign } from '../types';
import {
  createAccent,
  createDetail,
  createHeading,
  createSubheading,
  getOwnership,
} from './textBlocks';

const BORDER_WIDTH_MM = 0.5;
const MIN_HEIGHT_FOR_QR_BELOW_MM = 80;

/** A magenta banner above the owner's name, set as large as it fits. */
export const drawBoldBookplate: LabelDesign = (content, size) => {
  const scale = Math.min(size.height / 62, size.width / 99);
  const radius = 3.5 * scale;
  const card = insetBox(getInkBox(size), 0.5);
  const [banner, body] = splitRows(card, card.height * 0.25);
  const isCodeBeside = content.code?.symbology === 'qr' && size.height < MIN_HEIGHT_FOR_QR_BELOW_MM;
  const allocation = allocateCode(content.code, {
    frame: insetBox(body, BORDER_WIDTH_MM),
    padding: 4.5 * scale,
    qrSize: 20 * scale,
    position: isCodeBeside ? 'right' : 'bottom',
    align: 'center',
  });
  if (!allocation) {
    return null;
  }
  const { owner, details } = getOwnership(content);
  const blocks = [
    createHeading(owner, (isCodeBeside ? 10.5 : 12.5) * scale),
    createSubheading(content.targetLabel, 4.4 * scale),
    createDetail(details, 3.8 * scale),
  ];
  const [, bannerBase] = splitRows(banner, banner.height / 2);
  return [
    strokeRect(card, inks.magenta, BORDER_WIDTH_MM, radius),
    fillRect(banner, inks.magenta, radius),
    fillRect(bannerBase, inks.magenta),
    ...layoutTextStack(
      [createAccent('From the library of', 5.6 * scale, inks.paper)],
      banner,
      'center',
    ),
    ...layoutTextStack(blocks, allocation.textBox, isCodeBeside ? 'left' : 'center'),
    ...allocation.codeElements,
  ];
};
