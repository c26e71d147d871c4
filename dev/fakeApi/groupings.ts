import { get } from 'lodash';
import { buildFieldError, HttpError } from './errors';
import type { MemberContext } from './FakeDatabase';
import { requireAdmin } from './permissions';

const GROUPING_FIELDS = { classes: 'classId', subjects: 'subjectId' };
const GROUPED_RESOURCES = ['books', 'plans', 'entries', 'students', 'tags'] as const;

/** Moves the records of class or subject `id` to `reassignTo`, or throws `in_use` without it. */
export function releaseGrouping(
  { school, member }: MemberContext,
  resource: keyof typeof GROUPING_FIELDS,
  id: string,
  reassignTo: string | null,
): void {
  const field = GROUPING_FIELDS[resource];
  const isGrouped = (record: object): boolean => get(record, field) === id;
  const plans = school.listRecords('plans', isGrouped);
  const entries = school.listRecords('entries', isGrouped);

  if (!reassignTo) {
    const bookCount = school.listRecords('books', isGrouped).length;
    const conflict = { bookCount, planCount: plans.length, entryCount: entries.length };
    if (Object.values(conflict).some(count => count > 0)) {
      throw new HttpError(409, 'in_use', { conflict });
    }
    return;
  }

  if (reassignTo === id || !school.findRecord(resource, reassignTo)) {
    const message = `must be another record of ${resource}, got ${reassignTo}`;
    throw buildFieldError('reassignTo', message, 'invalid_reference');
  }
  if (entries.length > 0 || plans.some(plan => plan.ownerId !== member.id)) {
    requireAdmin(member);
  }
  const [clashingEntry] = school.listRecords(
    'entries',
    other => other.classId === reassignTo && entries.some(({ slotId }) => slotId === other.slotId),
  );
  if (clashingEntry) {
    throw new HttpError(409, 'class_clash', { conflict: clashingEntry });
  }
  for (const groupedResource of GROUPED_RESOURCES) {
    school.updateRecords(groupedResource, isGrouped, () => ({ [field]: reassignTo }));
  }
}
