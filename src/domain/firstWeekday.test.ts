import { getFirstWeekday } from './firstWeekday';

it.each([
  ['GB', 1],
  ['DE', 1],
  ['AU', 1],
  ['US', 0],
  ['JP', 0],
  ['BR', 0],
  ['EG', 6],
  ['MV', 5],
  ['', 1],
])('starts the week of country %j on weekday %i', (countryCode, expected) => {
  expect(getFirstWeekday(countryCode)).toBe(expected);
});
