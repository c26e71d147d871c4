import countBy from 'lodash/countBy';

const LIST_MARKER_PATTERN = /^\s*(\d+[.):\t]|[-*•])\s*/;

function splitList(text: string): string[] {
  const lines = text.trim().split(/[\r\n]+/);
  // One comma is more likely "Okafor, Amara" than two children.
  const isInlineList = lines.length === 1 && /;|,.*,/.test(text);
  return isInlineList ? text.split(text.includes(';') ? ';' : ',') : lines;
}

/** Reads names typed one per line, or pasted from a numbered list or a spreadsheet. */
export function parseStudentNames(text: string): string[] {
  return splitList(text)
    .map(item => item.replace(LIST_MARKER_PATTERN, '').replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Leaves out each name as often as the class has it, so two children can share a name. */
export function excludeExistingNames(names: string[], existingNames: string[]): string[] {
  const existingCounts = new Map(
    Object.entries(countBy(existingNames, name => name.toLowerCase())),
  );
  return names.filter(name => {
    const count = existingCounts.get(name.toLowerCase()) ?? 0;
    existingCounts.set(name.toLowerCase(), count - 1);
    return count <= 0;
  });
}
