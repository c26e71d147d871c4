import sum from 'lodash/sum';
import type { RootState } from '../types';
import { selectBookCount, selectTaggedBookIds } from './books';
import { selectInvites } from './invites';
import { createShardedSelector } from './records';
import { selectClasses, selectMembers } from './school';
import { selectCurrentMember } from './session';

/** What the school and the current member have done so far. */
export interface SetupProgress {
  hasClasses: boolean;
  hasBooks: boolean;
  hasTaggedBooks: boolean;
  hasOwnPlans: boolean;
  hasSlots: boolean;
  hasLessons: boolean;
  hasInvitedStaff: boolean;
}

const selectSlotCount = createShardedSelector('slots', slots => slots.length, sum);
const selectEntryCount = createShardedSelector('entries', entries => entries.length, sum);
const selectPlanOwnerIds = createShardedSelector(
  'plans',
  plans => plans.map(plan => plan.ownerId),
  parts => new Set(parts.flat()),
);

/** Returns a new object on each call, so compare it with `shallowEqual`. */
export function selectSetupProgress(state: RootState): SetupProgress {
  return {
    hasClasses: selectClasses(state).length > 0,
    hasBooks: selectBookCount(state) > 0,
    hasTaggedBooks: selectTaggedBookIds(state).size > 0,
    hasOwnPlans: selectPlanOwnerIds(state).has(selectCurrentMember(state).id),
    hasSlots: selectSlotCount(state) > 0,
    hasLessons: selectEntryCount(state) > 0,
    hasInvitedStaff: selectInvites(state).length > 0 || selectMembers(state).length > 1,
  };
}
