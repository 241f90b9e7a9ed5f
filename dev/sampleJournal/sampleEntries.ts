import { SPREAD_IDS } from '../../src/data/spreads';
import type { EntryType } from '../../src/domain/entry/entry';
import type { EntryInput } from '../../src/domain/entry/entryInput';
import { MOOD_RATINGS } from '../../src/domain/entry/spell';
import { drawCards } from '../../src/domain/tarot/drawCards';
import type { RandomSource } from '../../src/services/RandomSource';
import {
  DREAMS,
  MOOD_WORDS,
  NOTES,
  READINGS,
  RITUALS,
  SABBATS_BY_MONTH,
  SIGILS,
  SPELLS,
  VOICE_NOTES,
  WEATHER,
} from './sampleContent';

export function pickInteger(
  random: RandomSource,
  exclusiveMaximum: number,
): number {
  return Math.floor((random.getUint32() / 2 ** 32) * exclusiveMaximum);
}

export function pickItem<Item>(
  random: RandomSource,
  items: readonly Item[],
): Item {
  return items[pickInteger(random, items.length)];
}

export function createSpellFields(
  random: RandomSource,
  spell = pickItem(random, SPELLS),
): Partial<EntryInput<'spell'>> {
  const mood = pickItem(random, [...MOOD_RATINGS, 3, 4, 4] as const);
  return {
    title: spell.title,
    details: {
      intent: spell.intent,
      categories: [spell.category],
      ingredients: Object.entries(spell.ingredients).map(([name, qty]) => ({
        name,
        qty,
      })),
      steps: spell.steps,
      mood,
      moodWord: MOOD_WORDS[mood - 1],
      weather: pickItem(random, WEATHER),
    },
  };
}

type CreateFields<Type extends EntryType> = (
  random: RandomSource,
  occurredAt: Date,
) => Partial<EntryInput<Type>>;

export const SAMPLE_FIELD_FACTORIES: {
  [Type in EntryType]: CreateFields<Type>;
} = {
  spell: random => createSpellFields(random),
  ritual(random, occurredAt) {
    const { title, notes, steps } = pickItem(random, RITUALS);
    const doneCount = 2 + pickInteger(random, 3);
    return {
      title,
      body: notes,
      details: {
        sabbat: SABBATS_BY_MONTH[occurredAt.getMonth()],
        steps: steps.map((text, index) => ({
          id: random.createId(),
          text,
          done: index < doneCount,
        })),
      },
    };
  },
  dream(random) {
    const { title, narrative, ...details } = pickItem(random, DREAMS);
    return {
      title,
      body: narrative,
      details: { ...details, lucid: pickInteger(random, 3) === 0 },
    };
  },
  sigil(random, occurredAt) {
    const { title, intent, paths } = pickItem(random, SIGILS);
    return {
      title,
      details: {
        strokes: paths.map(points => ({ points, width: 0.012 })),
        intent,
        activationMethod: 'Candle flame',
        activationNotes: 'Held it to the flame until the lines glowed.',
        activatedAt: occurredAt.toISOString(),
      },
    };
  },
  tarot(random) {
    const { title, question } = pickItem(random, READINGS);
    const spreadId = pickItem(random, SPREAD_IDS);
    return {
      title,
      details: {
        spreadId,
        question,
        cards: drawCards(spreadId, random.getUint32),
      },
    };
  },
  note(random) {
    const { title, text } = pickItem(random, NOTES);
    return { title, body: text };
  },
  voice(random, occurredAt) {
    const { title, text } = pickItem(random, VOICE_NOTES);
    const segments = [
      {
        fileName: `${random.createId()}.wav`,
        durationSec: 20 + pickInteger(random, 100),
      },
    ];
    return {
      title,
      audioNotes: [
        {
          id: random.createId(),
          segments,
          transcript: text,
          createdAt: occurredAt.toISOString(),
        },
      ],
    };
  },
};
