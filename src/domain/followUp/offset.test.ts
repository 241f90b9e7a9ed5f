import { isValidOffset, parseOffsetMinutes, splitOffset } from './offset';

it.each([
  [0, false],
  [1, true],
  [525_600, true],
  [525_601, false],
])(
  'reports an offset of %d minutes as valid: %s',
  (offsetMinutes, expected) => {
    expect(isValidOffset(offsetMinutes)).toBe(expected);
  },
);

it.each(['2', ' 2 ', '02', '２'])('parses the amount %j', amountText => {
  expect(parseOffsetMinutes(amountText, 'hours')).toBe(120);
});

it.each(['', 'two', '1.5', '-1', '1e3'])(
  'rejects the amount %j',
  amountText => {
    expect(parseOffsetMinutes(amountText, 'hours')).toBeNull();
  },
);

it.each([
  [90, 90, 'minutes'],
  [43_200, 30, 'days'],
  [20_160, 2, 'weeks'],
])('expresses %d minutes as %d %s', (offsetMinutes, count, unit) => {
  expect(splitOffset(offsetMinutes)).toEqual({ count, unit });
});
