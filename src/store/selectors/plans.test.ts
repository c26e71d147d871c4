import { buildEntry, buildPlan, buildSlot } from '../../../test/recordBuilders';
import { startSyncedDevice } from '../../../test/startSyncedDevice';
import { addCalendarDays } from '../../domain/calendar';
import { selectPeriodPlanFinder, selectPlanCountThisWeek, selectPlanViews } from './plans';

const MONDAY = '2027-01-11';
const LESSON = { classId: '4B', subjectId: 'Maths' };
const EARLY_SLOT = buildSlot({ start: '08:00', end: '08:45' });
const LATE_SLOT = buildSlot({ start: '11:00', end: '11:45' });

describe('selectPlanCountThisWeek', () => {
  it("counts only the week's school days", async () => {
    const dates = ['2027-01-08', MONDAY, '2027-01-15', '2027-01-16', '2027-01-18'];
    const plans = dates.map(date => buildPlan({ ...LESSON, date }));
    const { device } = await startSyncedDevice({ records: { plans } });

    expect(selectPlanCountThisWeek(device.state, '2027-01-17')).toBe(2);
  });
});

describe('selectPlanViews', () => {
  it("orders a day's plans by period, and those without one last", async () => {
    const plans = [null, LATE_SLOT.id, EARLY_SLOT.id].map(slotId =>
      buildPlan({ ...LESSON, slotId }),
    );
    const { device } = await startSyncedDevice({
      records: { plans, slots: [EARLY_SLOT, LATE_SLOT] },
    });

    expect(selectPlanViews(device.state).map(view => view.startTime)).toEqual([
      '08:00',
      '11:00',
      null,
    ]);
  });
});

describe('selectPeriodPlanFinder', () => {
  it("gives a plan without a slot to the day's earliest period", async () => {
    const slots = [LATE_SLOT, EARLY_SLOT, buildSlot({ day: 2, start: '07:00' })];
    const periods = slots.map(slot => ({
      date: addCalendarDays(MONDAY, slot.day - 1),
      slot,
      entry: buildEntry({ ...LESSON, slotId: slot.id }),
    }));
    const entries = periods.map(period => period.entry);
    const plans = [buildPlan({ ...LESSON, date: MONDAY })];
    const { device } = await startSyncedDevice({ records: { plans, slots, entries } });

    const plannedPeriods = periods.filter(selectPeriodPlanFinder(device.state));

    expect(plannedPeriods.map(period => period.slot)).toEqual([EARLY_SLOT]);
  });
});
