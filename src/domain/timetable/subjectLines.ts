import { splitGraphemes } from '../labels/graphemes';
import { measureTextEm } from '../labels/measureText';

const ABBREVIATION_LENGTH = 4;

function abbreviateWord(word: string, maxWidthEm: number): string {
  const graphemes = splitGraphemes(word);
  // The full stop takes the room of a letter, so a word that is one letter longer gains nothing.
  return measureTextEm(word) <= maxWidthEm || graphemes.length <= ABBREVIATION_LENGTH + 1
    ? word
    : `${graphemes.slice(0, ABBREVIATION_LENGTH).join('')}.`;
}

/**
 * Fits a subject's name into one or two lines of `maxWidthEm`, abbreviated as on a paper timetable.
 * A long name keeps its first and last words, which tell English Language from English Literature.
 */
export function buildSubjectLines(name: string, maxWidthEm: number): string[] {
  if (measureTextEm(name) <= maxWidthEm) {
    return [name];
  }
  const words = name.trim().split(/\s+/);
  return words
    .filter((_word, index) => index === 0 || index === words.length - 1)
    .map(word => abbreviateWord(word, maxWidthEm));
}
