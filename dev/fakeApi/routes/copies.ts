import { z } from 'zod';
import { copyCountSchema } from '../editSchemas';
import { buildFieldError, HttpError } from '../errors';
import { getVisibleRecord } from '../permissions';
import type { Route, RouteRequest } from '../router';
import type { Schemas } from '../types';

const adjustmentSchema = z.object({ mutationId: z.uuid(), delta: z.int() });

function adjustCopies(request: RouteRequest): Schemas['BookRecord'] {
  const context = request.authenticateMember();
  const { school } = context;
  const { mutationId, delta } = adjustmentSchema.parse(request.body);
  if (school.isDeleted('books', request.id)) {
    throw new HttpError(409, 'record_deleted');
  }
  const book = getVisibleRecord(context, 'books', request.id);
  if (school.appliedMutationIds.has(mutationId)) {
    return book;
  }
  const copies = book.copies + delta;
  if (!copyCountSchema.safeParse(copies).success) {
    throw buildFieldError('delta', `copies is out of range, got ${copies}`, 'copies_out_of_range');
  }
  school.appliedMutationIds.add(mutationId);
  return school.putRecord('books', { ...book, copies });
}

export const COPY_ROUTES: Route[] = [
  { method: 'POST', path: '/books/:id/copies', handle: adjustCopies },
];
