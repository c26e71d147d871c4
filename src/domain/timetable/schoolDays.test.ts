import { findDateOnWeekDays } from './schoolDays';

describe('findDateOnWeekDays', () => {
  it.each([
    ['a school day', '2027-01-11', [1, 2], '2027-01-11'],
    ['a free day in the week', '2027-01-13', [1, 4], '2027-01-14'],
    ['a Saturday', '2027-01-16', [1, 2, 3, 4, 5], '2027-01-18'],
  ])('starts from %s', (_description, date, weekDays, expected) => {
    expect(findDateOnWeekDays(date, weekDays)).toBe(expected);
  });
});
