import { randomUUID } from 'node:crypto';
import { format } from 'date-fns';
import type { RecordMetadata, RecordOf, Resource } from '../dev/fakeApi/types';

const SCHOOL_ID = '5c400000-0000-4000-8000-000000000001';
/** The signed-in user of a test, and the default creator, owner and teacher of a record. */
export const USER_ID = '05e40000-0000-4000-8000-000000000001';

// In the past, so that an edit made by a test is later than every built record.
const CREATION_TIME = '2024-09-02T08:00:00.000Z';

/** Some fields of a record, of which `Field` are required. */
type Overrides<R extends Resource, Field extends keyof RecordOf<R> = never> = Partial<RecordOf<R>> &
  Pick<RecordOf<R>, Field>;

function buildMetadata(id: string = randomUUID()): RecordMetadata {
  return {
    id,
    schoolId: SCHOOL_ID,
    revision: 1,
    createdAt: CREATION_TIME,
    updatedAt: CREATION_TIME,
  };
}

export function buildSchool(overrides: Overrides<'schools'> = {}): RecordOf<'schools'> {
  return {
    ...buildMetadata(SCHOOL_ID),
    name: 'Riverside Primary',
    termStart: '2024-09-02',
    weekDays: [1, 2, 3, 4, 5],
    timeZone: 'UTC',
    createdBy: USER_ID,
    ...overrides,
  };
}

export function buildMember(overrides: Overrides<'members'> = {}): RecordOf<'members'> {
  const metadata = buildMetadata(overrides.id);
  return {
    ...metadata,
    userId: metadata.id,
    role: 'teacher',
    displayName: 'Daniel Osei',
    joinedAt: CREATION_TIME,
    ...overrides,
  };
}

export function buildInvite(overrides: Overrides<'invites'> = {}): RecordOf<'invites'> {
  return {
    ...buildMetadata(),
    code: 'K7M2PQ9X',
    role: 'teacher',
    expiresAt: '2999-01-01T00:00:00.000Z',
    usedBy: null,
    ...overrides,
  };
}

export function buildClass(overrides: Overrides<'classes'> = {}): RecordOf<'classes'> {
  return { ...buildMetadata(), name: '4B', gradeLevel: 'Year 4', teacherIds: [], ...overrides };
}

export function buildSubject(overrides: Overrides<'subjects'> = {}): RecordOf<'subjects'> {
  return { ...buildMetadata(), name: 'English', colour: '#4F46E5', ...overrides };
}

export function buildStudent(overrides: Overrides<'students', 'classId'>): RecordOf<'students'> {
  return { ...buildMetadata(), name: 'Amara Okafor', ...overrides };
}

export function buildBook(overrides: Overrides<'books'> = {}): RecordOf<'books'> {
  return {
    ...buildMetadata(),
    title: "Charlotte's Web",
    author: 'E. B. White',
    isbn: null,
    classId: null,
    subjectId: null,
    gradeLevel: null,
    copies: 1,
    notes: '',
    isLookupPending: false,
    coverMediaId: null,
    createdBy: USER_ID,
    ...overrides,
  };
}

export function buildTag(overrides: Overrides<'tags'> = {}): RecordOf<'tags'> {
  const metadata = buildMetadata(overrides.id);
  return {
    ...metadata,
    templateId: 'book-label',
    targetType: 'book',
    targetId: null,
    targetLabel: "Charlotte's Web",
    studentName: null,
    classId: null,
    schoolName: 'Riverside Primary',
    codeType: 'qr',
    codeValue: `T-${metadata.id.slice(0, 8)}`,
    copies: 1,
    state: 'draft',
    printedAt: overrides.state === 'printed' ? CREATION_TIME : null,
    createdBy: USER_ID,
    ...overrides,
  };
}

export function buildPlan(
  overrides: Overrides<'plans', 'classId' | 'subjectId'>,
): RecordOf<'plans'> {
  return {
    ...buildMetadata(),
    ownerId: USER_ID,
    title: 'Story openings',
    slotId: null,
    date: format(new Date(), 'yyyy-MM-dd'),
    durationMin: 45,
    objectives: '',
    activities: '',
    assessment: '',
    bookIds: [],
    aiGenerated: false,
    aiNotice: null,
    state: 'draft',
    ...overrides,
  };
}

export function buildSlot(overrides: Overrides<'slots'> = {}): RecordOf<'slots'> {
  return { ...buildMetadata(), day: 1, start: '09:00', end: '09:45', kind: 'period', ...overrides };
}

export function buildEntry(
  overrides: Overrides<'entries', 'slotId' | 'classId' | 'subjectId'>,
): RecordOf<'entries'> {
  return { ...buildMetadata(), teacherId: USER_ID, room: null, ...overrides };
}

export function buildEvent(overrides: Overrides<'events'> = {}): RecordOf<'events'> {
  return {
    ...buildMetadata(),
    userId: USER_ID,
    type: 'scan',
    at: new Date().toISOString(),
    labelCount: null,
    ...overrides,
  };
}
