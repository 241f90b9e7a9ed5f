import { array, number, object, string } from 'yup';
import { createListSchema, createTextSchema, LIMITS } from '../validation';
import type { DetailsDefinition } from './DetailsDefinition';
import { createTerms } from './terms';

export const SPELL_CATEGORIES = [
  'protection',
  'love',
  'money',
  'luck',
  'other',
] as const;
export type SpellCategory = (typeof SPELL_CATEGORIES)[number];

export const MOOD_RATINGS = [1, 2, 3, 4, 5] as const;
export type MoodRating = (typeof MOOD_RATINGS)[number];

export interface Ingredient {
  name: string;
  qty: string;
}

export interface SpellDetails {
  intent: string;
  categories: SpellCategory[];
  ingredients: Ingredient[];
  steps: string[];
  /** Null until rated: a default rating would distort Insights. */
  mood: MoodRating | null;
  moodWord: string;
  weather: string;
}

const labelSchema = createTextSchema(LIMITS.labelLength);
const paragraphSchema = createTextSchema(LIMITS.paragraphLength);

export const spellDefinition: DetailsDefinition<SpellDetails> = {
  emptyDetails: {
    intent: '',
    categories: [],
    ingredients: [],
    steps: [],
    mood: null,
    moodWord: '',
    weather: '',
  },
  schema: object({
    intent: paragraphSchema,
    categories: array(string().oneOf(SPELL_CATEGORIES).defined()).defined(),
    ingredients: createListSchema(
      object({ name: labelSchema, qty: labelSchema }),
      LIMITS.ingredientCount,
    ),
    steps: createListSchema(paragraphSchema, LIMITS.stepCount),
    mood: number<MoodRating>().oneOf(MOOD_RATINGS).nullable().defined(),
    moodWord: labelSchema,
    weather: labelSchema,
  }),
  normalizeDetails: details => ({
    ...details,
    intent: details.intent.trim(),
    ingredients: details.ingredients
      .map(({ name, qty }) => ({ name: name.trim(), qty: qty.trim() }))
      .filter(({ name, qty }) => name !== '' || qty !== ''),
    steps: details.steps.map(step => step.trim()).filter(Boolean),
    moodWord: details.moodWord.trim(),
    weather: details.weather.trim(),
  }),
  listSearchFields: details => [
    details.intent,
    ...details.ingredients.map(({ name }) => name),
    ...details.steps,
    details.moodWord,
    details.weather,
    ...details.categories.filter(category => category !== 'other'),
  ],
  listTerms: details =>
    createTerms(
      'ingredient',
      details.ingredients.map(({ name }) => name),
    ),
};
