import chunk from 'lodash/chunk';

import type { LabelSheet } from '../../constants/labelSheets';
import { getLabelsPerPage } from './sheets';

export const MAX_TAG_COPIES = 200;
export const MAX_LABELS_PER_JOB = 500;

export interface LabelPage<Item> {
  /** The index on the sheet of `labels[0]`. The labels before it are already used. */
  firstLabelIndex: number;
  /** One element per printed label, so an item repeats for each of its copies. */
  labels: Item[];
}

export interface PrintJob<Item> {
  pages: LabelPage<Item>[];
  labelCount: number;
}

function assertIntegerInRange(name: string, value: number, min: number, max: number): void {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(`${name} must be an integer between ${min} and ${max}, got ${value}`);
  }
}

/**
 * Distributes the copies of `items` over pages, from `firstLabelIndex` on the first page, and
 * groups whole pages into jobs of at most 500 labels. An item's copies can span two jobs.
 */
export function planPrintJobs<Item extends { copies: number }>(
  items: readonly Item[],
  sheet: LabelSheet,
  firstLabelIndex: number = 0,
): PrintJob<Item>[] {
  const labelsPerPage = getLabelsPerPage(sheet);
  assertIntegerInRange('firstLabelIndex', firstLabelIndex, 0, labelsPerPage - 1);
  const labels = items.flatMap(item => {
    assertIntegerInRange('copies', item.copies, 1, MAX_TAG_COPIES);
    return Array<Item>(item.copies).fill(item);
  });
  if (labels.length === 0) {
    return [];
  }
  const firstPageCapacity = labelsPerPage - firstLabelIndex;
  const pages = [
    { firstLabelIndex, labels: labels.slice(0, firstPageCapacity) },
    ...chunk(labels.slice(firstPageCapacity), labelsPerPage).map(pageLabels => ({
      firstLabelIndex: 0,
      labels: pageLabels,
    })),
  ];

  const jobs: PrintJob<Item>[] = [];
  for (const page of pages) {
    const job = jobs.at(-1);
    if (job && job.labelCount + page.labels.length <= MAX_LABELS_PER_JOB) {
      job.pages.push(page);
      job.labelCount += page.labels.length;
    } else {
      jobs.push({ pages: [page], labelCount: page.labels.length });
    }
  }
  return jobs;
}
