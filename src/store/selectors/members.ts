import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import { selectMembers } from './school';
import { selectCurrentMember, selectIsAdmin } from './session';
import { selectLessons } from './timetable';

export const selectOtherMembers = createSelector(
  selectMembers,
  selectCurrentMember,
  (members, currentMember) => members.filter(({ id }) => id !== currentMember.id),
);

export function selectIsLastAdmin(state: RootState): boolean {
  return selectIsAdmin(state) && selectOtherMembers(state).every(({ role }) => role !== 'admin');
}

/** Only an administrator's device has the lessons of other members. */
export function selectLessonCount(state: RootState, memberId: string): number {
  return selectLessons(state).filter(({ entry }) => entry.teacherId === memberId).length;
}
