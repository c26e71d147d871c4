const RTL_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LETTER_PATTERN = /\p{L}/u;

const LEFT_TO_RIGHT_MARK = '\u200E';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * Gives `fragment` the direction of the first letter of `field`, its source, and stops it from
 * reordering its neighbours. The leading mark keeps the line's base direction left to right.
 */
export function isolateDirection(fragment: string, field: string): string {
  if (!RTL_PATTERN.test(field)) {
    return fragment;
  }
  const firstLetter = LETTER_PATTERN.exec(field)?.[0] ?? '';
  const isolate = RTL_PATTERN.test(firstLetter) ? RIGHT_TO_LEFT_ISOLATE : LEFT_TO_RIGHT_ISOLATE;
  return LEFT_TO_RIGHT_MARK + isolate + fragment + POP_DIRECTIONAL_ISOLATE;
}
