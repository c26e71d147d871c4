import { measureTextEm, truncateText } from './measureText';
import { isolateDirection } from './textDirection';

export const FIELD_SEPARATOR = ' · ';
const FIELD_SEPARATOR_EM = measureTextEm(FIELD_SEPARATOR);
const SPACE_EM = measureTextEm(' ');

export interface LineBreak {
  /** The index of the space that is replaced by the break. */
  index: number;
  firstLineEm: number;
  longerLineEm: number;
}

/** Lists the spaces at which `field`, of width `widthEm`, can break into two lines. */
export function listLineBreaks(field: string, widthEm: number): LineBreak[] {
  let index = -1;
  let firstLineEm = -SPACE_EM;
  return field
    .split(' ')
    .slice(0, -1)
    .map(word => {
      index += word.length + 1;
      firstLineEm += SPACE_EM + measureTextEm(word);
      const longerLineEm = Math.max(firstLineEm, widthEm - firstLineEm - SPACE_EM);
      return { index, firstLineEm, longerLineEm };
    });
}

export function breakField(field: string, lineBreak: LineBreak, maxWidthEm: number): string[] {
  return [field.slice(0, lineBreak.index), field.slice(lineBreak.index + 1)].map(line =>
    isolateDirection(truncateText(line, maxWidthEm), field),
  );
}

/** Joins `fields` into one line. When they overflow, each keeps at least an equal share. */
export function joinFields(fields: string[], maxWidthEm: number): string {
  let remainingEm = maxWidthEm - FIELD_SEPARATOR_EM * (fields.length - 1);
  return fields
    .map((field, index) => {
      const laterFieldsEm = measureTextEm(fields.slice(index + 1).join(''));
      const equalShareEm = remainingEm / (fields.length - index);
      const fragment = truncateText(field, Math.max(remainingEm - laterFieldsEm, equalShareEm));
      remainingEm -= measureTextEm(fragment);
      return isolateDirection(fragment, field);
    })
    .join(FIELD_SEPARATOR);
}
