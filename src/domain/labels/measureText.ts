import { splitGraphemes } from './graphemes';
import { INTER_CHARACTERS_BY_WIDTH } from './interWidths';

const ELLIPSIS = '…';

// Other scripts use a system font that is unknown at layout time, so these are high estimates.
const FALLBACK_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[\p{Mn}\p{Me}\p{Cf}]/u, 0],
  [/\p{Mc}/u, 0.6],
  [/[\u0590-\u08FF\u0E00-\u0EFF]/, 0.8], // Hebrew, Arabic, Thai, Lao
  [/[\u0900-\u0AFF]/, 0.9], // Devanagari, Bengali, Gurmukhi, Gujarati
  [/[\u2E80-\uD7AF\uFF00-\uFFEF]/, 1.02], // Chinese, Japanese, Korean
];
const UNKNOWN_WIDTH_EM = 1.3;

/** Starts as Inter's table and also caches the estimate of every other character seen. */
const widthByCharacter = new Map(
  INTER_CHARACTERS_BY_WIDTH.flatMap(([widthEm, characters]) =>
    Array.from(characters, (character): [string, number] => [character, widthEm]),
  ),
);

function estimateWidthEm(character: string): number {
  const widthEm =
    widthByCharacter.get(character.normalize('NFD').charAt(0)) ??
    FALLBACK_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
    UNKNOWN_WIDTH_EM;
  widthByCharacter.set(character, widthEm);
  return widthEm;
}

/** Returns an upper estimate of the width of `text`, in multiples of the font size. */
export function measureTextEm(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += widthByCharacter.get(character) ?? estimateWidthEm(character);
  }
  return widthEm;
}

/** Returns `text`, or its longest run of whole graphemes that fits with an ellipsis. */
export function truncateText(text: string, maxWidthEm: number): string {
  if (measureTextEm(text) <= maxWidthEm) {
    return text;
  }
  let prefix = '';
  let widthEm = measureTextEm(ELLIPSIS);
  for (const grapheme of splitGraphemes(text)) {
    widthEm += measureTextEm(grapheme);
    if (widthEm > maxWidthEm) {
      break;
    }
    prefix += grapheme;
  }
  return prefix.trimEnd() + ELLIPSIS;
}
