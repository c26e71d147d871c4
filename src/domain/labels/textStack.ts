import findLast from 'lodash/findLast';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

import type { Box } from './geometry';
import { measureTextEm } from './measureText';
import type { LineBreak } from './textLines';
import { breakField, FIELD_SEPARATOR, joinFields, listLineBreaks } from './textLines';
import type { FontWeight, TextAlign, TextElement } from './types';

/** About 5 points, the smallest size that stays legible from an office printer. */
export const MIN_FONT_SIZE_MM = 1.8;
/** Inter's ascent and its ascent plus descent, as multiples of the font size. */
export const BASELINE_EM = 0.969;
export const LINE_HEIGHT_EM = 1.21;

/** Text shrinks to this share of its size before it is truncated. */
const MIN_SHRINK_RATIO = 0.55;
/** Text that would shrink below this share of its size on one line takes two. */
const WRAP_RATIO = 0.78;
const BLOCK_GAP_EM = 0.14;
const STACK_SCALES = [1, 0.9, 0.8, 0.7, 0.6, 0.5, 0];
const ROUNDING_TOLERANCE = 1e-6;

export interface TextBlock {
  /** Joined on one line. Empty fields are left out, and so is a block without fields. */
  fields: (string | null)[];
  fontSize: number;
  weight: FontWeight;
  color: string;
  /** Allows a second line when the block has a single field. */
  canWrap?: boolean;
  /** Moves the block to the bottom of the box, and the blocks before it to the top. */
  isFooter?: boolean;
}

interface MeasuredBlock {
  style: TextBlock;
  fields: string[];
  widthEm: number;
  lineBreaks: LineBreak[];
}

interface FittedBlock {
  block: MeasuredBlock;
  fontSize: number;
  lineBreak?: LineBreak;
}

function measureBlock(style: TextBlock, width: number): MeasuredBlock {
  const fields = style.fields.filter((field): field is string => Boolean(field));
  const text = fields.join(FIELD_SEPARATOR);
  const widthEm = measureTextEm(text);
  const mayWrap = style.canWrap && fields.length === 1 && widthEm * style.fontSize > width;
  return { style, fields, widthEm, lineBreaks: mayWrap ? listLineBreaks(text, widthEm) : [] };
}

function fitBlock(block: MeasuredBlock, width: number, scale: number): FittedBlock {
  const maxSize = Math.max(block.style.fontSize * scale, MIN_FONT_SIZE_MM);
  const minSize = Math.min(
    maxSize,
    Math.max(block.style.fontSize * MIN_SHRINK_RATIO, MIN_FONT_SIZE_MM),
  );
  const singleLineSize = Math.min(maxSize, width / block.widthEm);
  const singleLine = { block, fontSize: Math.max(singleLineSize, minSize) };
  const balancedBreak = minBy(block.lineBreaks, lineBreak => lineBreak.longerLineEm);
  if (!balancedBreak || scale === 0 || singleLineSize >= Math.max(maxSize * WRAP_RATIO, minSize)) {
    return singleLine;
  }
  const wrappedSize = Math.min(maxSize, width / balancedBreak.longerLineEm);
  if (wrappedSize >= minSize) {
    return { block, fontSize: wrappedSize, lineBreak: balancedBreak };
  }
  const lineBreak = findLast(block.lineBreaks, ({ firstLineEm }) => firstLineEm * minSize <= width);
  return { block, fontSize: minSize, lineBreak };
}

function measureStackHeight(stack: FittedBlock[]): number {
  const blocksHeight = sumBy(
    stack,
    ({ fontSize, lineBreak }) => fontSize * ((lineBreak ? 2 : 1) * LINE_HEIGHT_EM + BLOCK_GAP_EM),
  );
  return blocksHeight - (stack.at(-1)?.fontSize ?? 0) * BLOCK_GAP_EM;
}

/** Scales the blocks down until they fit the height, then drops blocks from the end. */
function fitStack(blocks: MeasuredBlock[], box: Box): FittedBlock[] {
  if (blocks.length === 0) {
    return [];
  }
  for (const scale of STACK_SCALES) {
    const stack = blocks.map(block => fitBlock(block, box.width, scale));
    if (measureStackHeight(stack) <= box.height) {
      return stack;
    }
  }
  return fitStack(blocks.slice(0, -1), box);
}

/** Fits `blocks` into `box`, one under another and vertically centred. */
export function layoutTextStack(
  blocks: TextBlock[],
  box: Box,
  align: TextAlign = 'left',
): TextElement[] {
  const measuredBlocks = blocks
    .map(block => measureBlock(block, box.width))
    .filter(block => block.fields.length > 0);
  const stack = fitStack(measuredBlocks, box);
  const freeHeight = box.height - measureStackHeight(stack);
  const footer = stack.slice(1).find(({ block }) => block.style.isFooter);
  const elements: TextElement[] = [];
  let y = box.y + (footer ? 0 : freeHeight / 2);
  for (const fitted of stack) {
    const { block, fontSize, lineBreak } = fitted;
    const { weight, color } = block.style;
    const maxWidthEm = box.width / fontSize + ROUNDING_TOLERANCE;
    const lines = lineBreak
      ? breakField(block.fields.join(''), lineBreak, maxWidthEm)
      : [joinFields(block.fields, maxWidthEm)];
    y += fitted === footer ? freeHeight : 0;
    for (const text of lines) {
      const lineBox = { x: box.x, y, width: box.width, height: fontSize * LINE_HEIGHT_EM };
      elements.push({ type: 'text', text, box: lineBox, fontSize, weight, color, align });
      y += lineBox.height;
    }
    y += fontSize * BLOCK_GAP_EM;
  }
  return elements;
}
