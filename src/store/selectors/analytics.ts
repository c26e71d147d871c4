import { createSelector } from '@reduxjs/toolkit';
import type { PlanSources } from '../../domain/analytics/planFigures';
import { isMutationOf } from '../outbox/mutation';
import type { RootState } from '../types';
import { selectPlans } from './plans';
import { selectClasses, selectMembers, selectSubjects } from './school';
import { selectSchool } from './session';
import { selectLessons } from './timetable';

/** The server sends the whole school's plans and lessons to administrators only. */
export const selectPlanSources = createSelector(
  [selectPlans, selectLessons, selectMembers, selectClasses, selectSubjects, selectSchool],
  (plans, lessons, members, classes, subjects, { weekDays }): PlanSources => ({
    plans,
    lessons,
    members,
    classes,
    subjects,
    weekDays,
  }),
);

const selectEventMutations = createSelector(
  (state: RootState) => state.outbox.mutations,
  mutations => mutations.filter(mutation => isMutationOf(mutation, 'events')),
);

/** An event leaves the outbox as soon as the server acknowledges it. */
export const selectOutboxEvents = createSelector(selectEventMutations, mutations =>
  mutations.map(({ record }) => record),
);

/** The events that were sent without an answer so far, which the server may or may not have. */
export function selectInFlightEventIds(state: RootState): string[] {
  return selectEventMutations(state).flatMap(({ sentAt, record }) => (sentAt ? [record.id] : []));
}
