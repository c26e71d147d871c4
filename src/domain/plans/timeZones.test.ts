/** @jest-environment ./test/timeZoneEnvironment.js */

import { buildPlanView } from '../../../test/planBuilders';
import { formatCalendarDate, toCalendarDate } from '../calendar';
import { getExportPeriod, isInExportPeriod } from './planExport';
import { groupPlansByWeek } from './planWeeks';

declare function setTimeZone(timeZone: string): void;

function getCurrentExportPeriod(instant: string) {
  const today = toCalendarDate(new Date(instant));
  const customRange = { start: today, end: today };
  return getExportPeriod('thisWeek', { today, weekDays: [1, 2, 3, 4, 5], customRange });
}

describe('in Europe/London', () => {
  beforeEach(() => setTimeZone('Europe/London'));

  it.each([
    ['2027-03-28T23:30+01:00', '2027-03-22'],
    ['2027-10-31T23:30+00:00', '2027-10-25'],
    ['2027-01-01T23:30+00:00', '2026-12-28'],
    ['2027-03-29T00:30+01:00', '2027-03-29'],
  ])('at %s the week starts on %s', (instant, expectedStart) => {
    expect(getCurrentExportPeriod(instant).start).toBe(expectedStart);
  });
});

describe('a plan dated 2027-01-11 in America/Los_Angeles', () => {
  // Already Monday the 18th in UTC.
  const sundayEvening = '2027-01-17T20:00-08:00';
  const view = buildPlanView({ date: '2027-01-11' });

  beforeEach(() => setTimeZone('America/Los_Angeles'));

  it('shows on Monday', () => {
    expect(formatCalendarDate(view.plan.date, 'EEE d')).toBe('Mon 11');
  });

  it("is listed in that week until Sunday's end", () => {
    const { upcomingWeeks } = groupPlansByWeek([view], toCalendarDate(new Date(sundayEvening)));

    expect(upcomingWeeks).toEqual([{ weekStart: '2027-01-11', views: [view] }]);
  });

  it("is in that week's export", () => {
    expect(isInExportPeriod(view.plan.date, getCurrentExportPeriod(sundayEvening))).toBe(true);
  });
});
