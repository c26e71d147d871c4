import { v4 as createUuid } from 'uuid';
import { createTagIdGenerator } from '../../domain/tags/tagIds';
import { getBookDerivedValues, type TagValues } from '../../domain/tags/tagLabel';
import type { Tag } from '../../types/records';
import {
  createRecords,
  recordUsageEvent,
  updateRecord,
  updateRecords,
} from '../records/recordActions';
import { selectRecord } from '../selectors/records';
import { selectIsShortCodeTaken, selectPrintableTags } from '../selectors/tags';
import type { AppThunk, RootState } from '../types';

function selectBookDerivedValues(
  state: RootState,
  tag: TagValues & Pick<Tag, 'id'>,
): Pick<Tag, 'targetLabel' | 'codeValue'> {
  return getBookDerivedValues(tag, selectRecord(state, 'books', tag.targetId));
}

export function createTags(valuesList: readonly TagValues[]): AppThunk<Tag[]> {
  return (dispatch, getState) => {
    const state = getState();
    const createTagId = createTagIdGenerator(createUuid, id => selectIsShortCodeTaken(state, id));
    const tags = valuesList.map(values => {
      const tag = { ...values, id: createTagId() };
      return { ...tag, ...selectBookDerivedValues(state, tag) };
    });
    return dispatch(createRecords('tags', tags));
  };
}

/** The stored title and code value change only with the target; otherwise they record the print. */
export function editTag(tag: Tag, changes: Partial<TagValues>): AppThunk {
  return (dispatch, getState) => {
    const derivedValues =
      changes.targetId !== undefined && selectBookDerivedValues(getState(), { ...tag, ...changes });
    dispatch(updateRecord('tags', tag, { ...changes, ...derivedValues }));
  };
}

/** Marks `tagIds` as printed, and records the usage event of a job of `labelCount` labels. */
export function recordTagPrint(tagIds: readonly string[], labelCount: number): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const printedAt = new Date(Date.now() + state.sync.clockOffsetMs).toISOString();
    const updates = selectPrintableTags(state, tagIds).map(tag => ({
      record: tag,
      changes: { ...selectBookDerivedValues(state, tag), state: 'printed' as const, printedAt },
    }));
    dispatch(updateRecords('tags', updates));
    dispatch(recordUsageEvent('tag_print', labelCount));
  };
}

export function updateTags(tags: readonly Tag[], changes: Partial<Tag>): AppThunk {
  return updateRecords(
    'tags',
    tags.map(record => ({ record, changes })),
  );
}

export function switchTagsToQrCode(tagIds: readonly string[]): AppThunk {
  return (dispatch, getState) =>
    dispatch(updateTags(selectPrintableTags(getState(), tagIds), { codeType: 'qr' }));
}
