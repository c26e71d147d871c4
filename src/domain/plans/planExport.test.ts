import { getExportPeriod, isInExportPeriod } from './planExport';

const CONTEXT = {
  today: '2027-01-13',
  weekDays: [1, 2, 4, 5],
  customRange: { start: '2027-01-01', end: '2027-01-16' },
};

describe('isInExportPeriod', () => {
  it.each([
    ['thisWeek', '2027-01-11', true],
    ['thisWeek', '2027-01-13', false],
    ['thisWeek', '2027-01-08', false],
    ['nextWeek', '2027-01-22', true],
    ['nextWeek', '2027-01-15', false],
    ['custom', '2027-01-16', true],
    ['custom', '2027-01-17', false],
  ] as const)('for %s and %s is %s', (preset, date, expected) => {
    expect(isInExportPeriod(date, getExportPeriod(preset, CONTEXT))).toBe(expected);
  });
});
