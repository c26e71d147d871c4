import type { ResourceName } from '../../types/records';
import { isPending, type Mutation } from '../outbox/mutation';

const MAX_BATCH_SIZE = 500;
const BATCH_RESOURCES: readonly ResourceName[] = ['books', 'tags', 'students', 'entries', 'events'];

export function isBatchable({ resource, operation }: Mutation): boolean {
  return BATCH_RESOURCES.includes(resource) && ['create', 'update'].includes(operation.kind);
}

/** Returns the mutations for the next request: one, or a run of saves of one resource. */
export function takeNextBatch(mutations: readonly Mutation[]): Mutation[] {
  const pending = mutations.filter(isPending);
  // Nothing depends on a usage event, so events go last instead of breaking up the runs.
  const edits = pending.filter(({ resource }) => resource !== 'events');
  const [first, ...rest] = edits.length > 0 ? edits : pending;
  if (!first) {
    return [];
  }
  const batch = [first];
  // A second edit of a record waits for the first one's answer, which can replace its id.
  const recordIds = new Set([first.record.id]);
  for (const mutation of isBatchable(first) ? rest : []) {
    const continuesRun =
      mutation.resource === first.resource &&
      isBatchable(mutation) &&
      !recordIds.has(mutation.record.id);
    if (!continuesRun || batch.length === MAX_BATCH_SIZE) {
      break;
    }
    batch.push(mutation);
    recordIds.add(mutation.record.id);
  }
  return batch;
}
