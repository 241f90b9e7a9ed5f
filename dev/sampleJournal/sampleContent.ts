import type { Sabbat } from '../../src/data/sabbats';
import type { SigilPoint } from '../../src/domain/entry/sigil';
import type { SpellCategory } from '../../src/domain/entry/spell';

interface SampleSpell {
  title: string;
  intent: string;
  category: SpellCategory;
  /** Quantity by ingredient name. */
  ingredients: Record<string, string>;
  steps: string[];
}

export const SPELLS: SampleSpell[] = [
  {
    title: 'Honey jar for the interview',
    intent: 'That they remember me warmly, and call.',
    category: 'luck',
    ingredients: { Honey: '3 spoons', 'Bay leaf': '2' },
    steps: [
      'Write the name three times on brown paper.',
      'Fold it toward me and sink it in the honey.',
      'Burn a yellow candle on the lid.',
    ],
  },
  {
    title: 'Salt at the threshold',
    intent: 'Only what is kind comes in.',
    category: 'protection',
    ingredients: {
      'Sea salt': 'a handful',
      Rosemary: '3 sprigs',
      'Black pepper': 'a pinch',
    },
    steps: [
      'Sweep the step from inside to out.',
      'Lay the line from left to right.',
    ],
  },
  {
    title: 'Cinnamon for the rent',
    intent: 'Enough arrives before it is needed.',
    category: 'money',
    ingredients: {
      Cinnamon: '1 stick',
      'Green candle': '1',
      'Bay leaf': '1',
      Basil: '5 leaves',
    },
    steps: [
      'Write the sum on the bay leaf.',
      'Dress the candle and let it burn down.',
    ],
  },
  {
    title: 'Rose bath for a softer heart',
    intent: 'I meet myself as I would a friend.',
    category: 'love',
    ingredients: {
      'Rose petals': '2 handfuls',
      Honey: '1 spoon',
      'Sea salt': '1 cup',
    },
    steps: [
      'Steep the petals until the water blushes.',
      'Soak in silence, and air-dry.',
    ],
  },
  {
    title: 'Cord cutting',
    intent: 'What is finished is allowed to be finished.',
    category: 'other',
    ingredients: {
      'Black candle': '2',
      Twine: 'an arm’s length',
      'Dragon’s blood': 'a few grains',
    },
    steps: [
      'Tie the candles together.',
      'Light both and watch until the twine parts.',
    ],
  },
  {
    title: 'Lavender sachet for sleep',
    intent: 'Seven quiet hours.',
    category: 'other',
    ingredients: {
      Lavender: '3 spoons',
      Mugwort: '1 spoon',
      Chamomile: '2 spoons',
    },
    steps: [
      'Fill the pouch and knot it three times.',
      'Keep it inside the pillowcase.',
    ],
  },
  {
    title: 'Road opener',
    intent: 'The stuck thing moves.',
    category: 'luck',
    ingredients: {
      'Orange peel': '1 strip',
      Rosemary: '1 sprig',
      'An old key': '1',
      Cinnamon: 'a pinch',
    },
    steps: ['Pass the key through the smoke.', 'Carry it for nine days.'],
  },
  {
    title: 'Ward for the journey',
    intent: 'Out safely, and home safely.',
    category: 'protection',
    ingredients: {
      Rosemary: '1 sprig',
      'Red thread': '9 knots',
      'Sea salt': 'a pinch',
    },
    steps: [
      'Knot the thread around the sprig.',
      'Tuck it into the suitcase lining.',
    ],
  },
  {
    title: 'Moon water for clear words',
    intent: 'I say the true thing gently.',
    category: 'other',
    ingredients: {
      'Moon water': '1 glass',
      Mint: '4 leaves',
      Lavender: 'a pinch',
    },
    steps: [
      'Speak the first sentence over the glass.',
      'Drink it before the conversation.',
    ],
  },
];

export const MOOD_WORDS = ['Drained', 'Restless', 'Calm', 'Hopeful', 'Elated'];
export const WEATHER = [
  'clear and cold',
  'soft rain',
  'high wind',
  'still and warm',
  'fog until noon',
  'thunder far off',
];
export const TAGS = [
  'home',
  'work',
  'candle',
  'herbs',
  'healing',
  'family',
  'garden',
  'shadow work',
];

/** Observations by outcome rating. */
export const OBSERVATIONS = [
  'Nothing I can point to. I think I asked for two things at once.',
  'A small sign on the second day, then quiet.',
  'Some movement, though not in the direction I pictured.',
  'Easier than before. I notice I have stopped bracing for it.',
  'It came through a side door, sooner than I expected.',
  'Exactly as asked, almost to the word. Left an offering in thanks.',
];

/** The sabbat nearest to each month, January first. */
export const SABBATS_BY_MONTH: (Sabbat | null)[] = [
  null,
  'imbolc',
  'ostara',
  null,
  'beltane',
  'litha',
  null,
  'lughnasadh',
  'mabon',
  'samhain',
  null,
  'yule',
];

export const RITUALS = [
  {
    title: 'Lighting the house',
    notes: 'The whole street was dark except for our windows.',
    steps: [
      'Sweep the hearth',
      'Weave a rush cross',
      'Light a candle in each window',
      'Leave milk on the sill',
    ],
  },
  {
    title: 'A place set at the table',
    notes: 'Quieter than last year, and better for it.',
    steps: [
      'Bake the bread',
      'Set out the photographs',
      'Speak each name',
      'Eat in silence',
    ],
  },
  {
    title: 'Turning the altar',
    notes: 'New cloth, and the old herbs went to the compost.',
    steps: [
      'Clear and wash the altar',
      'Cast the circle',
      'Give thanks for the season',
      'Open the circle',
    ],
  },
];

export const DREAMS = [
  {
    title: 'The hare again',
    narrative:
      'A white hare led me through the flooded orchard, and waited each time I fell behind.',
    symbols: ['hare', 'water', 'orchard'],
    emotions: ['wonder'],
    interpretation: 'I am not as late as I think.',
  },
  {
    title: 'The extra room',
    narrative:
      'There was a door behind the wardrobe, and a whole sunlit room I had been paying for.',
    symbols: ['door', 'house'],
    emotions: ['joy', 'surprise'],
    interpretation: 'Something of mine is going unused.',
  },
  {
    title: 'Night ferry',
    narrative:
      'The ferry had no pilot, but everyone on board seemed to know the way.',
    symbols: ['water', 'boat'],
    emotions: ['calm'],
    interpretation: '',
  },
  {
    title: 'Keys that would not turn',
    narrative:
      'Every key on the ring was warm, and none of them fitted the gate.',
    symbols: ['key', 'door'],
    emotions: ['unease'],
    interpretation: 'Perhaps the gate is not locked.',
  },
];

function createArc(
  x: number,
  y: number,
  radius: number,
  startTurn = 0,
  endTurn = 1,
): SigilPoint[] {
  return Array.from({ length: 25 }, (_, index) => {
    const radians =
      2 * Math.PI * (startTurn + ((endTurn - startTurn) * index) / 24);
    return [
      Number((x + radius * Math.cos(radians)).toFixed(3)),
      Number((y + radius * Math.sin(radians)).toFixed(3)),
    ];
  });
}

function createLine(
  startX: number,
  startY: number,
  endX: number,
  endY: number,
): SigilPoint[] {
  return [
    [startX, startY],
    [endX, endY],
  ];
}

export const SIGILS = [
  {
    title: 'A calm and guarded home',
    intent: 'My home is calm and guarded.',
    paths: [
      createArc(0.5, 0.19, 0.04),
      createLine(0.5, 0.23, 0.5, 0.8),
      createLine(0.4, 0.32, 0.6, 0.32),
      createArc(0.5, 0.25, 0.25, 0.08, 0.42),
      createLine(0.5, 0.48, 0.34, 0.68),
      createLine(0.34, 0.68, 0.66, 0.68),
      createLine(0.66, 0.68, 0.5, 0.48),
      createLine(0.44, 0.8, 0.56, 0.8),
    ],
  },
  {
    title: 'Steady hands',
    intent: 'I finish what I begin.',
    paths: [
      createArc(0.5, 0.5, 0.2, 0.1, 0.9),
      createLine(0.5, 0.18, 0.5, 0.82),
      createLine(0.36, 0.5, 0.76, 0.5),
      createArc(0.79, 0.5, 0.03),
      createLine(0.42, 0.2, 0.58, 0.2),
    ],
  },
];

export const READINGS = [
  {
    title: 'About the new role',
    question: 'What should I know about the new role?',
  },
  {
    title: 'The month ahead',
    question: 'Where should my attention go this month?',
  },
  { title: 'Stay or move', question: 'What would moving ask of me?' },
  { title: 'Morning cards', question: '' },
];

export const NOTES = [
  {
    title: 'By the river',
    text: 'Elder is out along the towpath. Come back with a basket before the rain.',
  },
  {
    title: 'To restock',
    text: 'Beeswax tapers, charcoal discs, and more of the good sea salt.',
  },
  {
    title: 'Three crows',
    text: 'Three crows on the gate again, the third morning running. Read more about the Mórrígan.',
  },
  {
    title: 'A thought on timing',
    text: 'The workings I do not hurry are the ones that land.',
  },
];

export const VOICE_NOTES = [
  {
    title: 'After the candle',
    text: 'The candle burned clean all the way down, and the wax pooled toward the door.',
  },
  {
    title: 'Walking home',
    text: 'The moon is sitting right on the church roof, and I finally know what to ask for.',
  },
];
