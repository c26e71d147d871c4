import countBy from 'lodash/countBy';
import type { RootState } from '../types';
import { createShardedSelector } from './records';

/** How many records refer to one class or subject. */
export interface UsageCounts {
  bookCount: number;
  planCount: number;
  entryCount: number;
}

type CountsById = Record<string, number>;

function addCounts(parts: CountsById[]): CountsById {
  const total: CountsById = {};
  for (const part of parts) {
    for (const [id, count] of Object.entries(part)) {
      total[id] = (total[id] ?? 0) + count;
    }
  }
  return total;
}

function countReferences(
  records: { classId: string | null; subjectId: string | null }[],
): CountsById {
  return { ...countBy(records, 'classId'), ...countBy(records, 'subjectId') };
}

/** Keyed by class id and by subject id. */
export const selectBookCounts = createShardedSelector('books', countReferences, addCounts);
const selectPlanCounts = createShardedSelector('plans', countReferences, addCounts);
const selectEntryCounts = createShardedSelector('entries', countReferences, addCounts);

export const selectStudentCounts = createShardedSelector(
  'students',
  students => countBy(students, 'classId'),
  addCounts,
);

/** Counts what this device can see; other members' plans and entries are not on it. */
export function selectUsageCounts(state: RootState, id: string): UsageCounts {
  return {
    bookCount: selectBookCounts(state)[id] ?? 0,
    planCount: selectPlanCounts(state)[id] ?? 0,
    entryCount: selectEntryCounts(state)[id] ?? 0,
  };
}
