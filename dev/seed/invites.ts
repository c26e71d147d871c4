import type { Staff } from './school';

/** Adds unused invites to those through which the staff joined. */
export async function seedInvites({ admin }: Staff): Promise<void> {
  await admin.api.saveRecord('invites', { role: 'teacher' });
  await admin.api.saveRecord('invites', { role: 'librarian' });
}
