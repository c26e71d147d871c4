import { getGreeting, getGreetingName } from './greeting';

it.each([
  [11, 'Good morning'],
  [12, 'Good afternoon'],
  [18, 'Good evening'],
])('greets at hour %i with "%s"', (hour, expected) => {
  expect(getGreeting(new Date(2027, 0, 12, hour))).toBe(expected);
});

it.each([
  ['Maya Hart', 'Maya'],
  ['Mrs Hart', 'Mrs Hart'],
  ['王小明', '王小明'],
])('addresses %s as %s', (displayName, expected) => {
  expect(getGreetingName(displayName)).toBe(expected);
});
