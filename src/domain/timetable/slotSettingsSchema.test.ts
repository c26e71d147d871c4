import { type SlotSettingsInput, slotSettingsSchema } from './slotSettingsSchema';

const VALID_INPUT: SlotSettingsInput = {
  dayStart: '08:00',
  dayEnd: '12:00',
  periodMin: '45',
  breaks: [{ start: '10:15', durationMin: '15' }],
  days: [1],
};

function listInvalidFields(changes: Partial<SlotSettingsInput>): string[] {
  const { error } = slotSettingsSchema.safeParse({ ...VALID_INPUT, ...changes });
  return error?.issues.map(issue => issue.path.join('.')) ?? [];
}

describe('slotSettingsSchema', () => {
  it.each(['20', '120', ' 45 '])('accepts a period of "%s" minutes', periodMin => {
    expect(listInvalidFields({ periodMin })).toEqual([]);
  });

  it.each(['19', '121', '0', '', '4.5', '-45', 'abc'])(
    'rejects a period of "%s" minutes',
    periodMin => {
      expect(listInvalidFields({ periodMin })).toEqual(['periodMin']);
    },
  );

  it.each(['08:00', '07:00', '08:19'])('rejects a day from 08:00 to %s', dayEnd => {
    expect(listInvalidFields({ dayEnd, breaks: [] })).toEqual(['dayEnd']);
  });

  it('accepts 14 slots', () => {
    expect(listInvalidFields({ dayEnd: '18:00' })).toEqual([]);
  });

  it('counts breaks toward the limit of 14 slots', () => {
    expect(listInvalidFields({ dayEnd: '18:45' })).toEqual(['periodMin']);
  });

  it.each(['07:55', '11:50'])('rejects a break at %s, which leaves the day', start => {
    expect(listInvalidFields({ breaks: [{ start, durationMin: '15' }] })).toEqual([
      'breaks.0.start',
    ]);
  });

  it('rejects the second of two overlapping breaks', () => {
    const breaks = [...VALID_INPUT.breaks, { start: '10:00', durationMin: '20' }];

    expect(listInvalidFields({ breaks })).toEqual(['breaks.1.start']);
  });

  it('requires a day', () => {
    expect(listInvalidFields({ days: [] })).toEqual(['days']);
  });
});
