import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';

import { allocateCode } from '../allocateCode';
import type { Box } from '../geometry';
import { getInkBox, insetBox, splitRows } from '../geometry';
import { fillPolygon, fillRect, inks } from '../shapes';
import { layoutTextStack } from '../textStack';
import type { LabelDesign, LabelElement } from '../types';
import {
  createAccent,
  createDetail,
  createHeading,
  createSubheading,
  getOwnership,
} from './textBlocks';

const SPINE_GAP_MM = 0.5;
const SPINE_COLORS = [inks.teal, inks.gold, inks.coral, inks.indigo, inks.paleBlue];
/** `width` is a relative weight and `height` a share of the row. A book leans left by `lean`. */
const SPINES = [
  { width: 5, height: 0.92, lean: 0 },
  { width: 4, height: 0.76, lean: 0 },
  { width: 6, height: 1, lean: 0 },
  { width: 4, height: 0.84, lean: 0 },
  { width: 4, height: 0.8, lean: 3 },
  { width: 6, height: 0.7, lean: 0 },
  { width: 4, height: 0.94, lean: 0 },
  { width: 5, height: 0.82, lean: 0 },
  { width: 7, height: 0.66, lean: 0 },
  { width: 4, height: 0.88, lean: 0 },
  { width: 5, height: 1, lean: 0 },
  { width: 4, height: 0.86, lean: 3 },
  { width: 5, height: 0.74, lean: 0 },
  { width: 6, height: 0.92, lean: 0 },
  { width: 4, height: 0.8, lean: 0 },
];

function drawUprightSpine(box: Box, color: string): LabelElement[] {
  const band = { ...insetBox(box, box.width * 0.2, 0), height: 0.45 };
  return [
    fillRect(box, color, 0.6),
    ...[0.16, 0.24, 0.82].map(share =>
      fillRect({ ...band, y: box.y + box.height * share }, inks.paper),
    ),
  ];
}

/** Draws `box` rotated about its bottom left corner until its top has moved left by `lean`. */
function drawLeaningSpine({ x, y, width, height }: Box, lean: number, color: string): LabelElement {
  const angle = Math.asin(Math.min(lean / height, 1));
  const [runX, runY] = [width * Math.cos(angle), width * Math.sin(angle)];
  const bottom = y + height;
  const top = bottom - height * Math.cos(angle);
  return fillPolygon(
    [
      { x, y: bottom },
      { x: x + runX, y: bottom - runY },
      { x: x + runX - lean, y: top - runY },
      { x: x - lean, y: top },
    ],
    color,
  );
}

function drawSpines(row: Box): LabelElement[] {
  const unit = (row.width + SPINE_GAP_MM) / sumBy(SPINES, spine => spine.width + spine.lean);
  let nextX = row.x;
  return SPINES.flatMap((spine, index) => {
    const color = SPINE_COLORS[index % SPINE_COLORS.length] ?? inks.teal;
    const height = spine.height * row.height;
    const lean = spine.lean * unit;
    const box = {
      x: nextX + lean,
      y: row.y + row.height - height,
      width: spine.width * unit - SPINE_GAP_MM,
      height,
    };
    nextX = box.x + box.width + SPINE_GAP_MM;
    return lean > 0 ? [drawLeaningSpine(box, lean, color)] : drawUprightSpine(box, color);
  });
}

/** Every label of a sheet has the same row, which has more shapes than the rest of the label. */
const getSpines = memoize(drawSpines, row => `${row.x},${row.y},${row.width},${row.height}`);

/** The owner's name above a drawn shelf of books. */
export const drawShelfBookplate: LabelDesign = (content, size) => {
  const scale = Math.min(size.height / 66, size.width / 99);
  const padding = 4.5 * scale;
  const inkBox = getInkBox(size);
  const [frame, illustration] = splitRows(inkBox, inkBox.height * 0.68);
  const allocation = allocateCode(content.code, { frame, padding, qrSize: 19 * scale });
  if (!allocation) {
    return null;
  }
  const [shelf] = splitRows(
    insetBox(illustration, padding, 0),
    illustration.height - padding * 0.7,
  );
  const [booksRow, board] = splitRows(shelf, shelf.height - 1.3 * scale);
  const { owner, details } = getOwnership(content);
  const blocks = [
    createAccent('From the shelf of', 4 * scale, inks.teal),
    createHeading(owner, 9 * scale),
    createSubheading(content.targetLabel, 4 * scale),
    createDetail(details, 3.4 * scale),
  ];
  return [
    ...getSpines(insetBox(booksRow, 2 * scale, 0)),
    fillRect(board, inks.text, board.height / 2),
    ...layoutTextStack(blocks, allocation.textBox),
    ...allocation.codeElements,
  ];
};
