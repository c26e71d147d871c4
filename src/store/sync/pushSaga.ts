import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import type { ApiClient } from '../../services/apiClient';
import type { Mutation } from '../outbox/mutation';
import { mutationsSettled, mutationsStamped } from '../outbox/outboxSlice';
import type { RootState } from '../types';
import { sendBatch } from './sendBatch';
import { takeNextBatch } from './takeNextBatch';

/**
 * Converts the edit's device time to the server's. The offset is an estimate, so the result is
 * also kept after the version that the user saw and after this device's earlier edits.
 */
function computeSentAt(mutation: Mutation, { sync, outbox }: RootState): number {
  const baseTime = mutation.baseUpdatedAt ? Date.parse(mutation.baseUpdatedAt) : 0;
  // An edit lies in the future if the device's clock has been put back since.
  const editedAt = Math.min(mutation.editedAt, Date.now());
  return Math.max(editedAt + sync.clockOffsetMs, baseTime + 1, outbox.latestSentAt + 1);
}

function selectStampedBatch(state: RootState): (Mutation & { sentAt: number })[] {
  return takeNextBatch(state.outbox.mutations).map(mutation => ({
    ...mutation,
    sentAt: mutation.sentAt ?? computeSentAt(mutation, state),
  }));
}

/** Sends the outbox in order until nothing is pending. */
export function* pushOutbox(api: ApiClient): SagaGenerator<void> {
  let batch = yield* select(selectStampedBatch);
  while (batch.length > 0) {
    yield* put(mutationsStamped(Object.fromEntries(batch.map(({ id, sentAt }) => [id, sentAt]))));
    yield* put(mutationsSettled(yield* call(sendBatch, api, batch)));
    batch = yield* select(selectStampedBatch);
  }
}

/**
 * Repeats a copy adjustment whose response was lost. A pull before its acknowledgement could
 * bring a count that includes the delta, and the overlay would add the delta again.
 */
export function* resendCopyAdjustment(api: ApiClient): SagaGenerator<void> {
  const [mutation] = yield* select((state: RootState) => takeNextBatch(state.outbox.mutations));
  if (mutation?.operation.kind === 'adjustCopies' && mutation.sentAt !== undefined) {
    yield* put(mutationsSettled(yield* call(sendBatch, api, [mutation])));
  }
}
