import { countWeekDays, getDefaultPreset, getPresetRange, listWeekStarts } from './ranges';

const TODAY = '2027-01-13';

describe('getPresetRange', () => {
  it.each([
    ['thisWeek', '2026-11-04', '2027-01-11', '2027-01-17'],
    ['sixWeeks', '2027-01-04', '2026-12-07', '2027-01-17'],
    ['thisTerm', '2026-11-04', '2026-11-04', '2027-01-17'],
    ['thisTerm', '2020-09-01', '2026-01-19', '2027-01-17'],
    ['thisTerm', '2027-02-03', '2027-02-03', '2027-02-07'],
  ] as const)(
    'makes %s, with a term from %s, run from %s to %s',
    (preset, termStart, start, end) => {
      expect(getPresetRange(preset, TODAY, termStart)).toEqual({ start, end });
    },
  );

  it('keeps a Sunday in the week that it ends', () => {
    expect(getPresetRange('thisWeek', '2027-01-17', '2027-01-04').start).toBe('2027-01-11');
  });
});

describe('a range that starts on a Wednesday', () => {
  const range = { start: '2026-12-30', end: '2027-01-10' };

  it('lists its first week by the Monday', () => {
    expect(listWeekStarts(range)).toEqual(['2026-12-28', '2027-01-04']);
  });

  it('does not count the days before its start', () => {
    expect(countWeekDays(range)).toEqual({ 1: 1, 2: 1, 3: 2, 4: 2, 5: 2, 6: 2, 7: 2 });
  });
});

describe('getDefaultPreset', () => {
  it.each([
    ['2026-12-07', 'sixWeeks'],
    ['2026-12-08', 'thisTerm'],
    ['2027-01-13', 'thisTerm'],
    ['2027-01-14', 'sixWeeks'],
  ])('opens a term that starts on %s with %s on 2027-01-13', (termStart, expectedPreset) => {
    expect(getDefaultPreset('2027-01-13', termStart)).toBe(expectedPreset);
  });
});
