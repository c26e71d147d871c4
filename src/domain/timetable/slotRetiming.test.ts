import { buildBreak, buildPeriod } from '../../../test/timetableBuilders';
import { retimeSlot, type RetimingRequest } from './slotRetiming';

const firstPeriod = buildPeriod(1, '08:00', '08:45');
const SLOTS = [firstPeriod, buildPeriod(2, '08:00', '08:45')].flatMap(period => [
  period,
  buildBreak(period.day, '08:45', '09:00'),
  buildPeriod(period.day, '09:00', '09:45'),
]);

function retimeFirstPeriod(changes: Partial<RetimingRequest>): string | string[] {
  const retiming = retimeSlot(SLOTS, firstPeriod, {
    start: '08:00',
    end: '08:45',
    appliesToAllDays: false,
    shiftsLaterSlots: false,
    ...changes,
  });
  return retiming.error === undefined
    ? retiming.changedSlots.map(slot => `${slot.day} ${slot.start}-${slot.end}`)
    : retiming.error;
}

describe('retimeSlot', () => {
  it('changes one slot', () => {
    expect(retimeFirstPeriod({ start: '07:50' })).toEqual(['1 07:50-08:45']);
  });

  it('changes the same slot on every day', () => {
    expect(retimeFirstPeriod({ start: '07:50', appliesToAllDays: true })).toEqual([
      '1 07:50-08:45',
      '2 07:50-08:45',
    ]);
  });

  it('moves the last slot first when the day gets longer', () => {
    expect(retimeFirstPeriod({ end: '08:55', shiftsLaterSlots: true })).toEqual([
      '1 09:10-09:55',
      '1 08:55-09:10',
      '1 08:00-08:55',
    ]);
  });

  it('moves the first slot first when the day gets shorter', () => {
    expect(retimeFirstPeriod({ end: '08:35', shiftsLaterSlots: true })).toEqual([
      '1 08:00-08:35',
      '1 08:35-08:50',
      '1 08:50-09:35',
    ]);
  });

  it.each([
    [{ end: '08:50' }, "That overlaps Monday's break from 08:45 to 09:00."],
    [{ end: '08:00' }, 'It must end after it starts.'],
    [{ end: '23:00', shiftsLaterSlots: true }, 'Monday would run past midnight.'],
  ])('rejects %j', (changes, expected) => {
    expect(retimeFirstPeriod(changes)).toBe(expected);
  });
});
