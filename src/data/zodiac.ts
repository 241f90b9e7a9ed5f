/** Tropical signs in order of ecliptic longitude, 30° each. */
export const ZODIAC_SIGNS = [
  'aries',
  'taurus',
  'gemini',
  'cancer',
  'leo',
  'virgo',
  'libra',
  'scorpio',
  'sagittarius',
  'capricorn',
  'aquarius',
  'pisces',
] as const;
export type ZodiacSign = (typeof ZODIAC_SIGNS)[number];

/** The elements repeat in this order through the signs. */
export const ZODIAC_ELEMENTS = ['fire', 'earth', 'air', 'water'] as const;
export type ZodiacElement = (typeof ZODIAC_ELEMENTS)[number];
