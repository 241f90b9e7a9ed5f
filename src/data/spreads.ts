export const SPREAD_IDS = [
  'single',
  'threeCard',
  'fiveCardCross',
  'horseshoe',
  'celticCross',
] as const;
export type SpreadId = (typeof SPREAD_IDS)[number];

export interface Spread {
  id: SpreadId;
  name: string;
  /** In dealing order. Readings store indexes into this list, so the order must not change. */
  positions: string[];
  isPremium: boolean;
}

export const SPREADS: Record<SpreadId, Spread> = {
  single: {
    id: 'single',
    name: 'Single',
    positions: ['Focus'],
    isPremium: false,
  },
  threeCard: {
    id: 'threeCard',
    name: 'Three-Card',
    positions: ['Past', 'Present', 'Future'],
    isPremium: false,
  },
  fiveCardCross: {
    id: 'fiveCardCross',
    name: 'Five-Card Cross',
    positions: ['Present', 'Past', 'Future', 'Reason', 'Potential'],
    isPremium: true,
  },
  horseshoe: {
    id: 'horseshoe',
    name: 'Horseshoe',
    positions: [
      'Past',
      'Present',
      'Hidden Influences',
      'Obstacle',
      'External Influences',
      'Advice',
      'Outcome',
    ],
    isPremium: true,
  },
  celticCross: {
    id: 'celticCross',
    name: 'Celtic Cross',
    positions: [
      'Present',
      'Challenge',
      'Crown',
      'Foundation',
      'Past',
      'Near Future',
      'Self',
      'Environment',
      'Hopes and Fears',
      'Outcome',
    ],
    isPremium: true,
  },
};
