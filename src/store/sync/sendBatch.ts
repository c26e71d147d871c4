import { ApiError, hasErrorCode } from '../../services/ApiError';
import type { ApiClient } from '../../services/apiClient';
import {
  putRecord,
  putRecordBatch,
  requestCopyAdjustment,
  requestDeletion,
  type BatchResult,
  type RecordEdit,
} from '../../services/syncRequests';
import type { Mutation } from '../outbox/mutation';
import type { MutationOutcome } from '../outbox/settleMutations';
import { isBatchable } from './takeNextBatch';

function buildEdit({ record, operation, sentAt, editedAt }: Mutation): RecordEdit {
  return {
    ...record,
    updatedAt: new Date(sentAt ?? editedAt).toISOString(),
    changedFields: operation.kind === 'update' ? operation.changedFields : undefined,
  };
}

function convertBatchResult(mutationId: string, result: BatchResult | undefined): MutationOutcome {
  if (result?.record) {
    const { revision, supersededFields } = result.record;
    return { mutationId, revision, supersededFields };
  }
  if (result?.error) {
    return { mutationId, error: result.error };
  }
  throw new Error(`The batch response has no result for mutation ${mutationId}`);
}

async function sendMutation(api: ApiClient, mutation: Mutation): Promise<MutationOutcome> {
  const { id: mutationId, resource, record, operation } = mutation;
  switch (operation.kind) {
    case 'create':
    case 'update': {
      const saved = await putRecord(api, resource, buildEdit(mutation));
      return { mutationId, revision: saved.revision, supersededFields: saved.supersededFields };
    }
    case 'delete': {
      const { revision } = await requestDeletion(api, resource, record.id);
      return { mutationId, revision, supersededFields: [] };
    }
    case 'adjustCopies': {
      const body = { mutationId, delta: operation.delta };
      const { revision } = await requestCopyAdjustment(api, record.id, body);
      return { mutationId, revision, supersededFields: [] };
    }
  }
}

/** Sends a batch from `takeNextBatch`. Throws only when it should be sent again later. */
export async function sendBatch(api: ApiClient, batch: Mutation[]): Promise<MutationOutcome[]> {
  const [first] = batch;
  if (!first) {
    return [];
  }
  try {
    if (!isBatchable(first)) {
      return [await sendMutation(api, first)];
    }
    const results = await putRecordBatch(api, first.resource, batch.map(buildEdit));
    return batch.map((mutation, index) => convertBatchResult(mutation.id, results[index]));
  } catch (error) {
    if (hasErrorCode(error, 'too_large') && batch.length > 1) {
      const middleIndex = Math.ceil(batch.length / 2);
      const firstOutcomes = await sendBatch(api, batch.slice(0, middleIndex));
      return [...firstOutcomes, ...(await sendBatch(api, batch.slice(middleIndex)))];
    }
    if (error instanceof ApiError && !error.isRetryable && !error.isAccessLost) {
      return batch.map(mutation => ({ mutationId: mutation.id, error: error.response }));
    }
    throw error;
  }
}
