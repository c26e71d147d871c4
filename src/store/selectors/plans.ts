import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { accents } from '../../constants/theme';
import { type CalendarDate, listSchoolDates } from '../../domain/calendar';
import { findPeriodPlan, type Period } from '../../domain/plans/periodPlan';
import { sortPlanViews } from '../../domain/plans/planView';
import type { LessonPlan, TimetableEntry } from '../../types/records';
import { findRecord } from '../records/table';
import type { RootState } from '../types';
import { createListSelector, selectTable } from './records';
import { selectSchool } from './session';
import { selectEntries } from './timetable';

export const selectPlans = createListSelector('plans');
const selectPlansByDate = createSelector(selectPlans, plans => groupBy(plans, plan => plan.date));

/** Every plan that the user can read, in teaching order. */
export const selectPlanViews = createSelector(
  [
    selectPlans,
    (state: RootState) => selectTable(state, 'classes'),
    (state: RootState) => selectTable(state, 'subjects'),
    (state: RootState) => selectTable(state, 'members'),
    (state: RootState) => selectTable(state, 'slots'),
  ],
  (plans, classes, subjects, members, slots) =>
    sortPlanViews(
      plans.map(plan => {
        const subject = findRecord(subjects, plan.subjectId);
        return {
          plan,
          className: findRecord(classes, plan.classId)?.name ?? 'Deleted class',
          subjectName: subject?.name ?? 'Deleted subject',
          subjectColor: subject?.colour ?? accents.neutral,
          ownerName: findRecord(members, plan.ownerId)?.displayName ?? 'Former teacher',
          startTime: plan.slotId && (findRecord(slots, plan.slotId)?.start ?? null),
        };
      }),
    ),
);

/** Counts the plans that the user can read on the school days of the week of `today`. */
export function selectPlanCountThisWeek(state: RootState, today: CalendarDate): number {
  const plansByDate = selectPlansByDate(state);
  const dates = listSchoolDates(today, selectSchool(state).weekDays);
  return dates.flatMap(date => plansByDate[date] ?? []).length;
}

function buildLessonKey({ teacherId, classId, subjectId }: TimetableEntry): string {
  return `${teacherId} ${classId} ${subjectId}`;
}

/** Returns a lookup whose identity changes with the plans and the timetable. */
export const selectPeriodPlanFinder = createSelector(
  [selectPlansByDate, selectEntries, (state: RootState) => selectTable(state, 'slots')],
  (plansByDate, entries, slots) => {
    const entriesByLesson = groupBy(entries, buildLessonKey);
    return (period: Period): LessonPlan | undefined => {
      const siblingSlots = (entriesByLesson[buildLessonKey(period.entry)] ?? [])
        .flatMap(entry => findRecord(slots, entry.slotId) ?? [])
        .filter(slot => slot.day === period.slot.day);
      const siblingSlotIds = sortBy(siblingSlots, slot => slot.start).map(slot => slot.id);
      return findPeriodPlan(plansByDate[period.date] ?? [], period, siblingSlotIds);
    };
  },
);
