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
  /** What each position stands for, in the order of `positions`. */
  positionHints: string[];
  isPremium: boolean;
}

export const SPREADS: Record<SpreadId, Spread> = {
  single: {
    id: 'single',
    name: 'Single',
    positions: ['Focus'],
    positionHints: ['What most needs your attention'],
    isPremium: false,
  },
  threeCard: {
    id: 'threeCard',
    name: 'Three-Card',
    positions: ['Past', 'Present', 'Future'],
    positionHints: [
      'What led here',
      'Where things stand',
      'Where they are heading',
    ],
    isPremium: false,
  },
  fiveCardCross: {
    id: 'fiveCardCross',
    name: 'Five-Card Cross',
    positions: ['Present', 'Past', 'Future', 'Reason', 'Potential'],
    positionHints: [
      'Where things stand',
      'What led here',
      'Where they are heading',
      'The cause beneath it all',
      'What could come of it',
    ],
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
    positionHints: [
      'What led here',
      'Where things stand',
      'What you have not yet seen',
      'What stands in the way',
      'The people and events around you',
      'The wisest next step',
      'Where this path leads',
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
    positionHints: [
      'The heart of the matter',
      'What crosses you',
      'What you are reaching for',
      'What lies at the root',
      'What is passing away',
      'What is drawing near',
      'How you meet the question',
      'The people and events around you',
      'What you long for, or dread',
      'Where this path leads',
    ],
    isPremium: true,
  },
};
