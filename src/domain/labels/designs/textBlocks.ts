import { splitGraphemes } from '../graphemes';
import { inks } from '../shapes';
import type { TextBlock } from '../textStack';
import type { LabelContent } from '../types';

export function createHeading(field: string | null, fontSize: number): TextBlock {
  return { fields: [field], fontSize, weight: 'extraBold', color: inks.text, canWrap: true };
}

export function createSubheading(field: string | null, fontSize: number): TextBlock {
  return { fields: [field], fontSize, weight: 'semiBold', color: inks.text, canWrap: true };
}

export function createDetail(fields: (string | null)[], fontSize: number): TextBlock {
  return { fields, fontSize, weight: 'medium', color: inks.muted };
}

export function createAccent(field: string | null, fontSize: number, color: string): TextBlock {
  return { fields: [field], fontSize, weight: 'bold', color };
}

/** The student's name above the title, or the title alone as the heading. */
export function createNameAndTitle(content: LabelContent, fontSize: number): TextBlock[] {
  return content.studentName
    ? [
        createHeading(content.studentName, fontSize),
        createSubheading(content.targetLabel, fontSize * 0.66),
      ]
    : [createHeading(content.targetLabel, fontSize)];
}

/** A bookplate's owner is the student, else the class, else the school; the rest are details. */
export function getOwnership(content: LabelContent): { owner: string; details: string[] } {
  const [owner = content.targetLabel, ...details] = [
    content.studentName,
    content.className,
    content.schoolName,
  ].filter((field): field is string => Boolean(field));
  return { owner, details };
}

export function getInitial(text: string): string {
  const graphemes = splitGraphemes(text);
  return (
    graphemes.find(grapheme => /[\p{L}\p{N}]/u.test(grapheme)) ??
    graphemes[0] ??
    ''
  ).toUpperCase();
}
