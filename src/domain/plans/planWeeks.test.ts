import { buildPlanView } from '../../../test/planBuilders';
import { formatWeekTitle, groupPlansByWeek } from './planWeeks';

const TODAY = '2027-01-13';

describe('groupPlansByWeek', () => {
  it('puts the current week first, even without plans', () => {
    const { upcomingWeeks } = groupPlansByWeek([buildPlanView({ date: '2027-01-19' })], TODAY);

    expect(upcomingWeeks.map(week => week.weekStart)).toEqual(['2027-01-11', '2027-01-18']);
  });

  it('orders past weeks newest first', () => {
    const views = ['2026-12-29', '2027-01-10'].map(date => buildPlanView({ date }));

    const { pastWeeks } = groupPlansByWeek(views, TODAY);

    expect(pastWeeks.map(week => week.weekStart)).toEqual(['2027-01-04', '2026-12-28']);
  });
});

describe('formatWeekTitle', () => {
  it.each([
    ['2027-01-04', 'Last week'],
    ['2027-01-11', 'This week'],
    ['2027-01-18', 'Next week'],
    ['2027-01-25', 'Week of 25 Jan'],
    ['2026-12-28', 'Week of 28 Dec 2026'],
  ])('formats %s as %s', (weekStart, expected) => {
    expect(formatWeekTitle(weekStart, TODAY)).toBe(expected);
  });
});
