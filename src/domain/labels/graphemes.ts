// Hermes has no Intl.Segmenter. A cluster is a flag, or a code point followed by Indic conjuncts
// (virama and consonant), joined characters, marks, skin tones and emoji tags.
const GRAPHEME_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\u094D\u09CD\u0ACD\u0B4D\u0C4D\u0D4D]\p{L}|\u200D.|\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}])*/gu;

/** Splits single-line `text` into user-perceived characters. */
export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}
