import fc from 'fast-check';
import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';
import zipWith from 'lodash/zipWith';
import { formatMinutes, parseMinutes } from './minutes';
import {
  type DaySettings,
  generateDaySlots,
  inferDaySettings,
  suggestBreakStart,
} from './slotGeneration';
import { getDurationMin } from './slots';

const MORNING: DaySettings = {
  dayStart: '08:00',
  dayEnd: '12:00',
  periodMin: 45,
  breaks: [{ start: '10:15', durationMin: 15 }],
};

function formatSlots(changes: Partial<DaySettings>): string[] {
  return generateDaySlots({ ...MORNING, ...changes }).map(
    slot => `${slot.start}-${slot.end} ${slot.isShortened ? 'shortened' : slot.kind}`,
  );
}

/** Distinct sorted minutes, read as the day's start, each break's start and end, and the day's end. */
const validSettings: fc.Arbitrary<DaySettings> = fc
  .record({
    minutes: fc.uniqueArray(fc.integer({ min: 0, max: 1439 }), { minLength: 2, maxLength: 10 }),
    periodMin: fc.integer({ min: 20, max: 120 }),
  })
  .map(({ minutes, periodMin }) => {
    const breaks = chunk(sortBy(minutes).slice(1), 2)
      .filter(pair => pair.length === 2)
      .map(pair => ({
        start: formatMinutes(Math.min(...pair)),
        durationMin: Math.max(...pair) - Math.min(...pair),
      }));
    return {
      dayStart: formatMinutes(Math.min(...minutes)),
      dayEnd: formatMinutes(Math.max(...minutes)),
      periodMin,
      breaks: breaks.reverse(),
    };
  });

function assertForAllSettings(check: (settings: DaySettings) => void): void {
  fc.assert(fc.property(validSettings, check), { numRuns: 300 });
}

describe('generateDaySlots', () => {
  it('fills a morning around its break', () => {
    expect(formatSlots({})).toEqual([
      '08:00-08:45 period',
      '08:45-09:30 period',
      '09:30-10:15 period',
      '10:15-10:30 break',
      '10:30-11:15 period',
      '11:15-12:00 period',
    ]);
  });

  it('shortens the period that a break overlaps and resumes after the break', () => {
    expect(formatSlots({ dayEnd: '10:05', breaks: [{ start: '09:05', durationMin: 15 }] })).toEqual(
      ['08:00-08:45 period', '08:45-09:05 shortened', '09:05-09:20 break', '09:20-10:05 period'],
    );
  });

  it('drops a remainder below 20 minutes', () => {
    expect(formatSlots({ dayEnd: '09:04', breaks: [] })).toEqual(['08:00-08:45 period']);
  });

  it('never overlaps two slots', () => {
    assertForAllSettings(settings => {
      const times = generateDaySlots(settings).flatMap(slot => [slot.start, slot.end]);

      expect(times).toEqual([...times].sort());
    });
  });

  it('keeps every slot inside the day', () => {
    assertForAllSettings(settings => {
      const outside = generateDaySlots(settings).filter(
        slot => slot.start < settings.dayStart || slot.end > settings.dayEnd,
      );

      expect(outside).toEqual([]);
    });
  });

  it('keeps every break', () => {
    assertForAllSettings(settings => {
      const breaks = generateDaySlots(settings)
        .filter(slot => slot.kind === 'break')
        .map(slot => ({ start: slot.start, durationMin: getDurationMin(slot) }));

      expect(new Set(breaks)).toEqual(new Set(settings.breaks));
    });
  });

  it('keeps every period between 20 minutes and the period length', () => {
    assertForAllSettings(settings => {
      const invalidDurations = generateDaySlots(settings)
        .filter(slot => slot.kind === 'period')
        .map(getDurationMin)
        .filter(duration => duration < 20 || duration > settings.periodMin);

      expect(invalidDurations).toEqual([]);
    });
  });

  it('leaves no gap that could hold a period', () => {
    assertForAllSettings(settings => {
      const slots = generateDaySlots(settings);
      const ends = [settings.dayStart, ...slots.map(slot => slot.end)];
      const starts = [...slots.map(slot => slot.start), settings.dayEnd];

      const gaps = zipWith(starts, ends, (start, end) => parseMinutes(start) - parseMinutes(end));

      expect(Math.max(...gaps)).toBeLessThan(20);
    });
  });
});

describe('suggestBreakStart', () => {
  it('suggests a boundary between the periods after the last break', () => {
    expect(suggestBreakStart(generateDaySlots(MORNING))).toBe('11:15');
  });
});

describe('inferDaySettings', () => {
  it('recovers the settings of a day with a shortened period', () => {
    const settings = { ...MORNING, breaks: [{ start: '08:30', durationMin: 15 }], dayEnd: '11:00' };

    expect(inferDaySettings(generateDaySlots(settings))).toEqual(settings);
  });

  it('returns null for a day without periods', () => {
    expect(inferDaySettings([])).toBeNull();
  });
});
