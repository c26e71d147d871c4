import { createAction, type Action } from '@reduxjs/toolkit';
import omit from 'lodash/omit';
import type { FeedPage } from '../../services/syncRequests';
import { accountChanged } from '../session/sessionSlice';
import { cursorExpired, pagePulled } from '../sync/syncSlice';
import { replaceBookReferences } from './duplicateBooks';
import type { FailedMutation, Mutation } from './mutation';
import { settleMutations, type MutationOutcome } from './settleMutations';

export interface OutboxState {
  /** In the order in which the user made them. */
  mutations: readonly Mutation[];
  failures: readonly FailedMutation[];
  /** Maps a book that turned out to be a duplicate to the book that the server already had. */
  replacedBookIds: Readonly<Record<string, string>>;
  latestSentAt: number;
}

const EMPTY_OUTBOX: OutboxState = {
  mutations: [],
  failures: [],
  replacedBookIds: {},
  latestSentAt: 0,
};

export const mutationsEnqueued = createAction<Mutation[]>('outbox/mutationsEnqueued');
export const mutationsStamped = createAction<Record<string, number>>('outbox/mutationsStamped');
export const mutationsSettled = createAction<MutationOutcome[]>('outbox/mutationsSettled');
export const failuresDiscarded = createAction<string[]>('outbox/failuresDiscarded');

function enqueueMutations(state: OutboxState, added: Mutation[]): OutboxState {
  // A retried duplicate is a book of its own again.
  const createdIds = added
    .filter(({ operation }) => operation.kind === 'create')
    .map(({ record }) => record.id);
  const replacedBookIds = omit(state.replacedBookIds, createdIds);
  // A form that was open during the sync can still hold the id of a duplicate.
  const mutations = added.map(mutation => replaceBookReferences(mutation, replacedBookIds));
  return { ...state, mutations: [...state.mutations, ...mutations], replacedBookIds };
}

function applyCompletePull(state: OutboxState, { revision, serverTime }: FeedPage): OutboxState {
  const remaining = state.mutations.filter(
    ({ acknowledgedRevision = Infinity }) => acknowledgedRevision > revision,
  );
  return {
    ...state,
    mutations: remaining.length === state.mutations.length ? state.mutations : remaining,
    // The server clamps a future time. Unclamped here, it would date every later edit too.
    latestSentAt: Math.min(state.latestSentAt, Date.parse(serverTime)),
  };
}

// Written without createSlice, because a bulk edit can queue thousands of whole records.
export function outboxReducer(state: OutboxState = EMPTY_OUTBOX, action: Action): OutboxState {
  if (accountChanged.match(action)) {
    return { ...EMPTY_OUTBOX, ...action.payload.workspace?.outbox };
  }
  if (mutationsEnqueued.match(action)) {
    return enqueueMutations(state, action.payload);
  }
  if (mutationsStamped.match(action)) {
    const sentAtById = action.payload;
    return {
      ...state,
      mutations: state.mutations.map(mutation =>
        mutation.id in sentAtById ? { ...mutation, sentAt: sentAtById[mutation.id] } : mutation,
      ),
      latestSentAt: Math.max(state.latestSentAt, ...Object.values(sentAtById)),
    };
  }
  if (mutationsSettled.match(action)) {
    return settleMutations(state, action.payload);
  }
  if (failuresDiscarded.match(action)) {
    const discardedIds = new Set(action.payload);
    return { ...state, failures: state.failures.filter(({ id }) => !discardedIds.has(id)) };
  }
  if (pagePulled.match(action) && !action.payload.page.hasMore) {
    return applyCompletePull(state, action.payload.page);
  }
  if (cursorExpired.match(action)) {
    // A restored backup may lack acknowledged edits. Sending one again is harmless.
    const mutations = state.mutations.map(item => ({ ...item, acknowledgedRevision: undefined }));
    return { ...state, mutations };
  }
  return state;
}
