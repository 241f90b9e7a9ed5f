export const SPREAD_IDS = [
  'single',
  'threeCard',
  'fiveCardCross',
  'horseshoe',
  'celticCross',
] as const;
export type SpreadId = (typeof SPREAD_IDS)[number];
