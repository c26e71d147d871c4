import type { LessonPlan, TimeSlot, TimetableEntry } from '../../types/records';
import type { CalendarDate } from '../calendar';

/** One lesson of the timetable on one date. */
export interface Period {
  date: CalendarDate;
  slot: TimeSlot;
  entry: TimetableEntry;
}

/**
 * `siblingSlotIds` are the slots, in time order, in which the period's teacher has this class and
 * subject on that day. A plan that names none of them belongs to the first.
 */
export function findPeriodPlan(
  plans: readonly LessonPlan[],
  { date, slot, entry }: Period,
  siblingSlotIds: readonly string[],
): LessonPlan | undefined {
  const candidates = plans.filter(
    plan =>
      plan.date === date &&
      plan.ownerId === entry.teacherId &&
      plan.classId === entry.classId &&
      plan.subjectId === entry.subjectId,
  );
  const slotPlan = candidates.find(plan => plan.slotId === slot.id);
  if (slotPlan || siblingSlotIds[0] !== slot.id) {
    return slotPlan;
  }
  return candidates.find(plan => !siblingSlotIds.some(slotId => slotId === plan.slotId));
}
