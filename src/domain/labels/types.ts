import type { TagTemplate } from '../../constants/tagTemplates';
import type { fonts } from '../../constants/theme';
import type { TagCode } from '../tagCode';
import type { Box, Point, Size } from './geometry';

export interface LabelContent {
  targetType: 'book' | 'folder' | 'file' | 'page';
  targetLabel: string;
  studentName: string | null;
  className: string | null;
  schoolName: string;
  code: TagCode | null;
}

export interface Label {
  template: TagTemplate;
  content: LabelContent;
}

export type FontWeight = keyof typeof fonts;

export type TextAlign = 'left' | 'center';

export interface RectElement {
  type: 'rect';
  box: Box;
  radius: number;
  fill: string;
  /** The stroke is centred on the edge of `box`. */
  stroke?: { color: string; width: number };
}

export interface PolygonElement {
  type: 'polygon';
  points: Point[];
  fill: string;
}

/** One line that fits `box`. Its base direction is left to right; other fields are isolated. */
export interface TextElement {
  type: 'text';
  text: string;
  box: Box;
  fontSize: number;
  weight: FontWeight;
  color: string;
  align: TextAlign;
}

export interface CodeElement extends TagCode {
  type: 'code';
  /** Excludes the quiet zone. */
  box: Box;
  /** The number of modules across `box`. */
  moduleCount: number;
}

export type LabelElement = RectElement | PolygonElement | TextElement | CodeElement;

/** Returns the elements in painting order, or null when the code cannot fit in `size`. */
export type LabelDesign = (content: LabelContent, size: Size) => LabelElement[] | null;
