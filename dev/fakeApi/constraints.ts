import { isOverlapping } from '../../src/domain/timetable/slots';
import { buildFieldError, HttpError } from './errors';
import type { FakeSchool } from './FakeSchool';
import type { RecordOf, Resource } from './types';

const NEXT_TAG_STATE = { draft: 'printed', printed: 'archived', archived: 'draft' };

function checkUniqueness<R extends Resource>(
  school: FakeSchool,
  resource: R,
  record: RecordOf<R>,
  { fields, code }: { fields: (keyof RecordOf<R>)[]; code: string },
): void {
  const [conflict] = school.listRecords(
    resource,
    other =>
      other.id !== record.id &&
      fields.every(field => record[field] !== null && other[field] === record[field]),
  );
  if (conflict) {
    throw new HttpError(409, code, { conflict });
  }
}

export function checkOtherAdminExists(school: FakeSchool, memberId: string): void {
  if (!school.listRecords('members').some(({ id, role }) => role === 'admin' && id !== memberId)) {
    throw new HttpError(409, 'last_admin');
  }
}

type Constraints = { [R in Resource]?: (school: FakeSchool, record: RecordOf<R>) => void };

/** Each throws if `record`, which is not stored yet, breaks a rule of its resource. */
export const CONSTRAINTS: Constraints = {
  members(school, member) {
    if (!school.findRecord('members', member.id)) {
      throw new HttpError(404, 'not_found');
    }
    if (member.role !== 'admin' && school.findRecord('members', member.id)?.role === 'admin') {
      checkOtherAdminExists(school, member.id);
    }
  },
  books(school, book) {
    checkUniqueness(school, 'books', book, { fields: ['isbn'], code: 'duplicate_isbn' });
  },
  tags(school, tag) {
    const previousState = school.findRecord('tags', tag.id)?.state ?? 'draft';
    if (tag.state !== previousState && tag.state !== NEXT_TAG_STATE[previousState]) {
      throw new HttpError(409, 'invalid_state_change');
    }
    if (tag.state === 'printed' && !tag.printedAt) {
      throw buildFieldError('printedAt', 'is required when state is printed');
    }
  },
  slots(school, slot) {
    const [conflict] = school.listRecords(
      'slots',
      other => other.id !== slot.id && other.day === slot.day && isOverlapping(other, slot),
    );
    if (conflict) {
      throw new HttpError(409, 'slot_overlap', { conflict });
    }
  },
  entries(school, entry) {
    checkUniqueness(school, 'entries', entry, {
      fields: ['slotId', 'teacherId'],
      code: 'teacher_clash',
    });
    checkUniqueness(school, 'entries', entry, {
      fields: ['slotId', 'classId'],
      code: 'class_clash',
    });
  },
};
