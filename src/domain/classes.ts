import minBy from 'lodash/minBy';
import { subjectColors } from '../constants/theme';
import type { Subject } from '../types/records';

/** Suggests "4" for "4B" or "Year 4", and nothing for a name without a number. */
export function suggestGradeLevel(className: string): string {
  return /\d+/.exec(className)?.[0] ?? '';
}

/** Suggests the colour that the fewest subjects have. */
export function suggestSubjectColor(subjects: readonly Subject[]): string {
  const countUses = (color: string): number =>
    subjects.filter(item => item.colour === color).length;
  return minBy(subjectColors, countUses) ?? subjectColors[0];
}
