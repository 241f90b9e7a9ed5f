import { hasPremiumAccess } from './premium';

it.each([
  ['unavailable', false, true],
  ['owned', false, true],
  ['notOwned', false, false],
  ['notOwned', true, false],
  [null, true, true],
  [null, false, false],
])(
  'with billing status %s and stored premium %s, access is %s',
  (billingStatus, isPremiumStored, expected) => {
    expect(hasPremiumAccess(billingStatus, isPremiumStored)).toBe(expected);
  },
);
