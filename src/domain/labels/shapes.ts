import { accents, lightTheme, subjectColors } from '../../constants/theme';
import type { Box, Point } from './geometry';
import { insetBox } from './geometry';
import type { PolygonElement, RectElement } from './types';

/** Printed colours, which do not follow the app's theme. */
export const inks = {
  paper: lightTheme.colors.paper,
  text: lightTheme.colors.text,
  muted: lightTheme.colors.textMuted,
  code: '#000000',
  guide: '#B8BCC8',
  indigo: accents.brand,
  violet: accents.violet,
  blue: accents.info,
  paleBlue: '#A9D3EE',
  green: accents.success,
  amber: accents.warning,
  gold: '#F2B636',
  paleYellow: '#FEF3C7',
  magenta: subjectColors[4],
  coral: '#F0776C',
  teal: subjectColors[6],
} as const;

export function fillRect(box: Box, fill: string, radius: number = 0): RectElement {
  return { type: 'rect', box, radius, fill };
}

/** Draws an outline that lies wholly inside `box`. */
export function strokeRect(box: Box, color: string, width: number, radius: number): RectElement {
  return {
    type: 'rect',
    box: insetBox(box, width / 2),
    radius,
    fill: 'none',
    stroke: { color, width },
  };
}

export function fillPolygon(points: Point[], fill: string): PolygonElement {
  return { type: 'polygon', points, fill };
}

export function fillStar(
  center: Point,
  radius: number,
  tipCount: number,
  fill: string,
  innerRatio: number = 0.45,
): PolygonElement {
  const points = Array.from({ length: tipCount * 2 }, (_, index) => {
    const angle = (Math.PI * index) / tipCount;
    const distance = index % 2 === 0 ? radius : radius * innerRatio;
    return { x: center.x + distance * Math.sin(angle), y: center.y - distance * Math.cos(angle) };
  });
  return fillPolygon(points, fill);
}
