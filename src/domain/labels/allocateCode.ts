import clamp from 'lodash/clamp';

import type { TagCode } from '../tagCode';
import { getCodeMetrics } from './codeMetrics';
import type { Box } from './geometry';
import { centerBox, getCenter, insetBox, splitColumns, splitRows } from './geometry';
import { inks } from './shapes';
import { layoutTextStack, LINE_HEIGHT_EM } from './textStack';
import type { LabelElement } from './types';

const MAX_BAR_MODULE_MM = 0.36;
const MIN_BAR_HEIGHT_MM = 4.5;
const MAX_BAR_HEIGHT_MM = 13;
const CAPTION_FONT_SIZE_MM = 2.1;
const CAPTION_HEIGHT_MM = CAPTION_FONT_SIZE_MM * LINE_HEIGHT_EM + 0.3;
/** A barcode goes beside the text when it leaves the text this width, and otherwise below. */
const MIN_TEXT_WIDTH_BESIDE_BARCODE_MM = 36;

export interface CodeOptions {
  /** An area free of other ink. The quiet zone stays inside it and may use `padding`. */
  frame: Box;
  /** Distance from the edge of `frame` to the text and the code. */
  padding: number;
  /** Preferred side of a QR code. It grows or shrinks as the modules and `frame` require. */
  qrSize: number;
  position?: 'left' | 'right' | 'bottom';
  /** Aligns a barcode that is below the text. */
  align?: 'left' | 'center';
}

export interface CodeAllocation {
  codeElements: LabelElement[];
  /** What remains for text, clear of the quiet zone. */
  textBox: Box;
}

function allocateQrCode(code: TagCode, options: CodeOptions): CodeAllocation | null {
  const { frame, padding, qrSize, position = 'right' } = options;
  const { moduleCount, minModuleMm, quietZoneLeft } = getCodeMetrics(code);
  const inner = insetBox(frame, padding);
  const moduleMm = Math.min(
    Math.max(qrSize / moduleCount, minModuleMm),
    inner.height / moduleCount,
    frame.height / (moduleCount + 2 * quietZoneLeft),
  );
  if (moduleMm < minModuleMm) {
    return null;
  }
  const side = moduleMm * moduleCount;
  const quietZone = moduleMm * quietZoneLeft;
  const edgeInset = Math.max(quietZone - padding, 0);
  const reservedLength = edgeInset + side + quietZone;
  const box = centerBox(getCenter(inner), side);
  let textBox: Box;
  if (position === 'bottom') {
    [textBox] = splitRows(inner, inner.height - reservedLength);
    box.y = inner.y + textBox.height + quietZone;
  } else if (position === 'left') {
    [, textBox] = splitColumns(inner, reservedLength);
    box.x = inner.x + edgeInset;
  } else {
    [textBox] = splitColumns(inner, inner.width - reservedLength);
    box.x = inner.x + textBox.width + quietZone;
  }
  return { textBox, codeElements: [{ type: 'code', ...code, box, moduleCount }] };
}

/** Fills `box` with the bars and, where they stay tall enough, their value in plain text. */
function drawBarcode(code: TagCode, box: Box, moduleCount: number): LabelElement[] {
  const hasCaption = box.height >= MIN_BAR_HEIGHT_MM + CAPTION_HEIGHT_MM;
  const [barsBox, captionBox] = splitRows(box, box.height - (hasCaption ? CAPTION_HEIGHT_MM : 0));
  const caption = layoutTextStack(
    [
      {
        fields: [code.payload],
        fontSize: CAPTION_FONT_SIZE_MM,
        weight: 'medium',
        color: inks.text,
      },
    ],
    captionBox,
    'center',
  );
  return [{ type: 'code', ...code, box: barsBox, moduleCount }, ...caption];
}

function allocateBarcode(code: TagCode, options: CodeOptions): CodeAllocation | null {
  const { frame, padding, position, align = 'left' } = options;
  const { moduleCount, minModuleMm, quietZoneLeft, quietZoneRight } = getCodeMetrics(code);
  const inner = insetBox(frame, padding);
  const spanModuleCount = moduleCount + quietZoneLeft + quietZoneRight;
  const maxModuleMm = frame.width / (moduleCount + 2 * quietZoneLeft);
  if (maxModuleMm < minModuleMm) {
    return null;
  }

  const sideWidth = spanModuleCount * minModuleMm;
  const sideTextWidth = frame.width - padding - sideWidth;
  if (position !== 'bottom' && sideTextWidth >= MIN_TEXT_WIDTH_BESIDE_BARCODE_MM) {
    const width = moduleCount * minModuleMm;
    const box = centerBox(getCenter(inner), width, Math.min(inner.height, MAX_BAR_HEIGHT_MM));
    box.x = frame.x + frame.width - Math.max(padding, quietZoneRight * minModuleMm) - width;
    const [textBox] = splitColumns(inner, box.x - quietZoneLeft * minModuleMm - inner.x);
    return { textBox, codeElements: drawBarcode(code, box, moduleCount) };
  }

  // A left-aligned barcode lines up with the text, so its quiet zone must fit in the padding.
  const preferredModuleMm = align === 'left' ? padding / quietZoneLeft : MAX_BAR_MODULE_MM;
  const moduleMm = clamp(preferredModuleMm, minModuleMm, Math.min(maxModuleMm, MAX_BAR_MODULE_MM));
  const width = moduleCount * moduleMm;
  const height = clamp(inner.height * 0.4, MIN_BAR_HEIGHT_MM, MAX_BAR_HEIGHT_MM);
  const gap = height * 0.11;
  const [textBox] = splitRows(inner, inner.height - height - gap);
  const insetX =
    align === 'left' ? Math.max(padding, quietZoneLeft * moduleMm) : (frame.width - width) / 2;
  const box = { x: frame.x + insetX, y: inner.y + inner.height - height, width, height };
  return { textBox, codeElements: drawBarcode(code, box, moduleCount) };
}

/** Divides `options.frame` between `code` and text. Returns null if `code` would not scan. */
export function allocateCode(code: TagCode | null, options: CodeOptions): CodeAllocation | null {
  if (!code) {
    return { codeElements: [], textBox: insetBox(options.frame, options.padding) };
  }
  return code.symbology === 'qr' ? allocateQrCode(code, options) : allocateBarcode(code, options);
}
