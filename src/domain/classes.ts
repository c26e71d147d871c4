import minBy from 'lodash/minBy';
import { subjectColors } from '../constants/theme';
import type { Subject } from '../types/records';

const COLOR_NAMES: Record<string, string> = {
  '#4F46E5': 'Indigo',
  '#0369A1': 'Blue',
  '#047857': 'Green',
  '#B45309': 'Amber',
  '#BE185D': 'Pink',
  '#7C3AED': 'Violet',
  '#0F766E': 'Teal',
} satisfies Record<(typeof subjectColors)[number], string>;

export function getSubjectColorName(color: string): string {
  return COLOR_NAMES[color] ?? 'Another colour';
}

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
