import { getSheet } from '../../../test/labelBuilders';
import type { PrintJob } from './pagination';
import { planPrintJobs } from './pagination';

function planCopies(
  copyCounts: number[],
  sheetId: string,
  firstLabelIndex = 0,
): PrintJob<unknown>[] {
  return planPrintJobs(
    copyCounts.map(copies => ({ copies })),
    getSheet(sheetId),
    firstLabelIndex,
  );
}

function countLabelsByPage(jobs: PrintJob<unknown>[]): number[] {
  return jobs.flatMap(job => job.pages.map(page => page.labels.length));
}

describe('planPrintJobs', () => {
  it('puts 61 labels on three pages of 5160', () => {
    expect(countLabelsByPage(planCopies([61], '5160'))).toEqual([30, 30, 1]);
  });

  it('puts exactly 21 labels on one page of L7160', () => {
    expect(countLabelsByPage(planCopies([21], 'L7160'))).toEqual([21]);
  });

  it('skips used labels on the first page only', () => {
    const [job] = planCopies([28], '5160', 7);

    expect(job?.pages.map(page => [page.firstLabelIndex, page.labels.length])).toEqual([
      [7, 23],
      [0, 5],
    ]);
  });

  it('keeps the copies of an item together, in order', () => {
    const [first, second] = [{ copies: 2 }, { copies: 1 }];

    const [job] = planPrintJobs([first, second], getSheet('5160'));

    expect(job?.pages[0]?.labels).toEqual([first, first, second]);
  });

  it.each([
    { copyCounts: [200, 200, 100], firstLabelIndex: 29, expected: [500] },
    { copyCounts: [200, 200, 101], firstLabelIndex: 0, expected: [480, 21] },
    { copyCounts: [200, 200, 200], firstLabelIndex: 10, expected: [500, 100] },
  ])(
    'splits on whole sheets into jobs of $expected labels',
    ({ copyCounts, firstLabelIndex, expected }) => {
      const jobs = planCopies(copyCounts, '5160', firstLabelIndex);

      expect(jobs.map(job => job.labelCount)).toEqual(expected);
    },
  );

  it('plans no job for an empty selection', () => {
    expect(planCopies([], '5160')).toEqual([]);
  });

  it.each([0, 201, 1.5])('rejects %d copies', copies => {
    expect(() => planCopies([copies], '5160')).toThrow(`between 1 and 200, got ${copies}`);
  });

  it('rejects a first label beyond the sheet', () => {
    expect(() => planCopies([1], '5160', 30)).toThrow('between 0 and 29, got 30');
  });
});
