import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import type { LabelSheet } from '../../constants/labelSheets';
import type { TagTemplate } from '../../constants/tagTemplates';
import { getPreferredSheet, type SheetPreferences } from '../labels/sheetChoice';
import type { TagLabel } from './tagLabel';

/** The labels that share one kind of sheet. */
export interface PrintGroup {
  key: string;
  sheet: LabelSheet;
  templates: TagTemplate[];
  labels: TagLabel[];
  /** Counts every copy. */
  labelCount: number;
}

/** The number of printed copies by tag id. */
export type PrintedCopyCounts = Readonly<Record<string, number>>;

/** Plain paper has one id for all label sizes. */
function getSheetKey({ id, labelWidthMm, labelHeightMm }: LabelSheet): string {
  return `${id}:${labelWidthMm}x${labelHeightMm}`;
}

/** Groups `labels` by the preferred sheet of their templates, keeping their order. */
export function groupLabelsBySheet(
  labels: readonly TagLabel[],
  preferences: SheetPreferences,
): PrintGroup[] {
  const getSheet = memoize((template: TagTemplate) => getPreferredSheet(template, preferences));
  const labelsBySheetKey = groupBy(labels, ({ template }) => getSheetKey(getSheet(template)));

  return Object.entries(labelsBySheetKey).flatMap(([key, groupLabels]) => {
    const templates = uniq(groupLabels.map(({ template }) => template));
    const labelCount = sumBy(groupLabels, 'copies');
    return templates[0]
      ? { key, sheet: getSheet(templates[0]), templates, labels: groupLabels, labelCount }
      : [];
  });
}

/** A tag's copies can span two jobs, so it stays with the copies that remain. */
export function subtractPrintedCopies(
  labels: readonly TagLabel[],
  printedCounts: PrintedCopyCounts,
): TagLabel[] {
  return labels
    .map(label => ({ ...label, copies: label.copies - (printedCounts[label.tagId] ?? 0) }))
    .filter(({ copies }) => copies > 0);
}

/**
 * Lists the tags whose remaining copies are all in `printedLabels`, which has one element per
 * printed label.
 */
export function listCompletedTagIds(printedLabels: readonly TagLabel[]): string[] {
  const printedCounts = countBy(printedLabels, 'tagId');
  return uniqBy(printedLabels, 'tagId')
    .filter(({ tagId, copies }) => printedCounts[tagId] === copies)
    .map(({ tagId }) => tagId);
}
