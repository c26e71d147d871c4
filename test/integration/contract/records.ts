import type { TestUser } from '../../../dev/api/accounts';
import type { Schemas } from '../../../dev/api/ApiClient';

let slotCount = 0;

export function createBook({ api }: TestUser, edit: Partial<Schemas['BookEdit']> = {}) {
  return api.saveRecord('books', { title: 'Matilda', ...edit });
}

export function createClass({ api }: TestUser, edit: Partial<Schemas['ClassEdit']> = {}) {
  return api.saveRecord('classes', { name: '4B', ...edit });
}

export function createSubject({ api }: TestUser) {
  return api.saveRecord('subjects', { name: 'English', colour: '#336699' });
}

export function createTag({ api }: TestUser, edit: Partial<Schemas['TagEdit']> = {}) {
  return api.saveRecord('tags', {
    templateId: 'book-label',
    targetType: 'book',
    targetLabel: 'Matilda',
    codeType: 'qr',
    codeValue: 'T-1a2b3c4d',
    ...edit,
  });
}

export async function createPlan(owner: TestUser, edit: Partial<Schemas['PlanEdit']> = {}) {
  return owner.api.saveRecord('plans', {
    title: 'Story openings',
    classId: (await createClass(owner)).id,
    subjectId: (await createSubject(owner)).id,
    date: '2027-01-11',
    durationMin: 45,
    ...edit,
  });
}

/** Successive slots never overlap. */
export function createSlot({ api }: TestUser) {
  slotCount += 1;
  const hour = String(Math.floor(slotCount / 5)).padStart(2, '0');
  const day = (slotCount % 5) + 1;
  return api.saveRecord('slots', { day, start: `${hour}:00`, end: `${hour}:45`, kind: 'period' });
}

export async function createEntry(admin: TestUser, edit: Partial<Schemas['EntryEdit']> = {}) {
  return admin.api.saveRecord('entries', {
    slotId: edit.slotId ?? (await createSlot(admin)).id,
    classId: (await createClass(admin)).id,
    subjectId: (await createSubject(admin)).id,
    teacherId: admin.userId,
    ...edit,
  });
}

export function pullChanges({ api }: TestUser, query: Record<string, string> = {}) {
  return api.request<Schemas['FeedPage']>('GET', `/sync?${new URLSearchParams(query)}`);
}
