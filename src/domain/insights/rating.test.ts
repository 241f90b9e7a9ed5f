import { roundMean } from './rating';

it.each([
  [11, 3, 3.7],
  [87, 20, 4.4],
  [0, 4, 0],
])('rounds a sum of %i over %i ratings to %d', (sum, count, expected) => {
  expect(roundMean({ sum, count })).toBe(expected);
});
