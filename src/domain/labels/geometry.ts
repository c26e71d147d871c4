// Every length in the label layout is in millimetres, measured from the top left corner.

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point, Size {}

/** Published geometries of one sheet differ by up to 1.3 mm, so ink stays this far inside. */
export const INK_MARGIN_MM = 1.5;

export function createBox(size: Size): Box {
  return { x: 0, y: 0, width: size.width, height: size.height };
}

export function insetBox(box: Box, insetX: number, insetY: number = insetX): Box {
  return {
    x: box.x + insetX,
    y: box.y + insetY,
    width: box.width - 2 * insetX,
    height: box.height - 2 * insetY,
  };
}

/** Returns the part of a label that may carry ink. */
export function getInkBox(size: Size): Box {
  return insetBox(createBox(size), INK_MARGIN_MM);
}

export function getCenter(box: Box): Point {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function centerBox(center: Point, width: number, height: number = width): Box {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Returns the top and bottom parts of `box`. */
export function splitRows(box: Box, topHeight: number): [Box, Box] {
  return [
    { x: box.x, y: box.y, width: box.width, height: topHeight },
    { x: box.x, y: box.y + topHeight, width: box.width, height: box.height - topHeight },
  ];
}

/** Returns the left and right parts of `box`. */
export function splitColumns(box: Box, leftWidth: number): [Box, Box] {
  return [
    { x: box.x, y: box.y, width: leftWidth, height: box.height },
    { x: box.x + leftWidth, y: box.y, width: box.width - leftWidth, height: box.height },
  ];
}
