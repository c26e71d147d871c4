/** @jest-environment ./test/timeZoneEnvironment.js */

import { buildEvent } from '../../../test/recordBuilders';
import { computeUsageFigures, type UsageSnapshot } from './usageFigures';

declare function setTimeZone(timeZone: string): void;

const RANGE = { start: '2027-01-04', end: '2027-01-17' };
const SNAPSHOT: UsageSnapshot = {
  isSchoolWide: false,
  fetchedAt: 0,
  inFlightEventIds: ['in-flight'],
  weeks: [
    { weekStart: '2026-12-28', counts: { scan: 7, tag_print: 0 } },
    { weekStart: '2027-01-04', counts: { scan: 5, tag_print: 30 } },
  ],
};

describe('computeUsageFigures', () => {
  it('lists every week of the range, also one that began after the snapshot', () => {
    expect(computeUsageFigures(SNAPSHOT, [], RANGE).series.scan).toEqual({
      weeks: [
        { weekStart: '2027-01-04', count: 5 },
        { weekStart: '2027-01-11', count: 0 },
      ],
      totalCount: 5,
      precedingCount: 7,
    });
  });

  it('adds the labels of a print job in the outbox', () => {
    const event = buildEvent({ type: 'tag_print', labelCount: 12, at: '2027-01-06T12:00:00Z' });

    expect(computeUsageFigures(SNAPSHOT, [event], RANGE).series.tag_print.totalCount).toBe(42);
  });

  it('does not add an event that the snapshot may include', () => {
    const event = buildEvent({ id: 'in-flight', at: '2027-01-06T12:00:00Z' });

    expect(computeUsageFigures(SNAPSHOT, [event], RANGE).series.scan.totalCount).toBe(5);
  });

  it.each([
    ['America/Los_Angeles', [6, 0]],
    ['Pacific/Auckland', [5, 1]],
  ])('assigns an outbox event to its week in %s', (timeZone, expectedCounts) => {
    setTimeZone(timeZone);

    const { series } = computeUsageFigures(
      SNAPSHOT,
      [buildEvent({ at: '2027-01-11T00:00:00Z' })],
      RANGE,
    );

    expect(series.scan.weeks.map(week => week.count)).toEqual(expectedCounts);
  });
});
