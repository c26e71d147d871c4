import { buildBreak, buildPeriod } from '../../../test/timetableBuilders';
import { buildTimeAxis, listSharedBreaks } from './gridLayout';

const METRICS = { periodHeight: 60, breakHeight: 30, labelHeight: 20 };

describe('buildTimeAxis', () => {
  it('gives days with the same times even rows, without space for a gap', () => {
    const slots = [1, 2].flatMap(day => [
      buildPeriod(day, '08:00', '08:45'),
      buildBreak(day, '08:45', '09:00'),
      buildPeriod(day, '09:05', '11:00'),
    ]);

    const axis = buildTimeAxis(slots, METRICS);

    expect([...axis.startTimes.map(axis.getOffset), axis.height]).toEqual([0, 60, 90, 150]);
  });

  it('stretches a long period beside two short ones', () => {
    const slots = [
      buildPeriod(1, '08:00', '09:00'),
      buildPeriod(2, '08:00', '08:30'),
      buildPeriod(2, '08:30', '09:00'),
    ];

    expect(buildTimeAxis(slots, METRICS).getOffset('09:00')).toBe(120);
  });

  it('keeps the labels of close start times apart', () => {
    const slots = [buildPeriod(1, '08:00', '08:45'), buildPeriod(2, '08:05', '08:50')];

    expect(buildTimeAxis(slots, METRICS).getOffset('08:05')).toBe(20);
  });
});

describe('listSharedBreaks', () => {
  it('returns only the breaks that every column has', () => {
    const shared = buildBreak(1, '10:15', '10:30');
    const monday = [shared, buildBreak(1, '12:00', '13:00')];
    const friday = [buildBreak(5, '10:15', '10:30'), buildPeriod(5, '12:00', '13:00')];

    expect(listSharedBreaks([monday, friday])).toEqual([shared]);
  });
});
