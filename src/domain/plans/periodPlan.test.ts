import { buildEntry, buildPlan, buildSlot } from '../../../test/recordBuilders';
import type { LessonPlan } from '../../types/records';
import { findPeriodPlan } from './periodPlan';

const LESSON = { classId: '4B', subjectId: 'Maths' };
const SLOT_IDS = ['first', 'second'];

function listPlannedSlotIds(overrides: Partial<LessonPlan>): string[] {
  const plan = buildPlan({ ...LESSON, date: '2027-01-11', ...overrides });
  return SLOT_IDS.filter(slotId => {
    const slot = buildSlot({ id: slotId });
    const entry = buildEntry({ ...LESSON, slotId });
    return findPeriodPlan([plan], { date: '2027-01-11', slot, entry }, SLOT_IDS);
  });
}

describe('findPeriodPlan', () => {
  it('gives a plan to the period that it names', () => {
    expect(listPlannedSlotIds({ slotId: 'second' })).toEqual(['second']);
  });

  it.each([null, 'another day'])(
    "gives a plan with slotId %s to the day's first period",
    slotId => {
      expect(listPlannedSlotIds({ slotId })).toEqual(['first']);
    },
  );

  it.each([{ date: '2027-01-18' }, { classId: '3A' }, { subjectId: 'Art' }, { ownerId: 'other' }])(
    'ignores a plan with %j',
    overrides => {
      expect(listPlannedSlotIds({ slotId: 'first', ...overrides })).toEqual([]);
    },
  );
});
