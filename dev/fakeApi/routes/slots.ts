import { z } from 'zod';
import { deleteRecord } from '../deleteRecord';
import { EDIT_SCHEMAS } from '../editSchemas';
import { HttpError } from '../errors';
import { requireAdmin } from '../permissions';
import type { Route, RouteRequest } from '../router';
import { saveRecord } from '../saveRecord';
import type { Schemas } from '../types';

const regenerationSchema = z.object({
  slots: z.array(EDIT_SCHEMAS.slots.extend({ id: z.uuid() })).min(1),
  confirmedEntryCount: z.int().default(0),
});

function regenerateSlots(request: RouteRequest): Schemas['SlotRegeneration'] {
  const context = request.authenticateMember();
  const { school } = context;
  requireAdmin(context.member);
  const { slots, confirmedEntryCount } = regenerationSchema.parse(request.body);
  if (slots.every(({ id }) => school.findRecord('slots', id))) {
    return { revision: school.revision };
  }

  const oldSlotIds = school
    .listRecords('slots', ({ day }) => slots.some(slot => slot.day === day))
    .map(({ id }) => id);
  const entries = school.listRecords('entries', ({ slotId }) => oldSlotIds.includes(slotId));
  if (entries.length > 0 && entries.length !== confirmedEntryCount) {
    throw new HttpError(409, 'entries_exist', { conflict: { entryCount: entries.length } });
  }
  entries.forEach(({ id }) => deleteRecord(context, 'entries', id));
  oldSlotIds.forEach(id => deleteRecord(context, 'slots', id));
  slots.forEach(slot => saveRecord(context, 'slots', slot.id, slot));
  return { revision: school.revision };
}

export const SLOT_ROUTES: Route[] = [
  { method: 'POST', path: '/slots/regenerate', handle: regenerateSlots },
];
