import { array, boolean, number, object, string } from 'yup';
import { SPREAD_IDS, type SpreadId } from '../../data/spreads';
import { createTextSchema, LIMITS } from '../validation';
import type { DetailsDefinition } from './DetailsDefinition';

export interface DrawnCard {
  /** 0–77. */
  cardId: number;
  /** Index into the positions of the spread. */
  position: number;
  reversed: boolean;
}

/** The reading's notes are the entry's `body`. */
export interface TarotDetails {
  spreadId: SpreadId;
  question: string;
  cards: DrawnCard[];
}

const cardSchema = object({
  cardId: number().integer().min(0).max(77).defined(),
  position: number().integer().min(0).defined(),
  reversed: boolean().defined(),
});

export const tarotDefinition: DetailsDefinition<TarotDetails> = {
  emptyDetails: { spreadId: 'threeCard', question: '', cards: [] },
  schema: object({
    spreadId: string().oneOf(SPREAD_IDS).defined(),
    question: createTextSchema(LIMITS.paragraphLength),
    cards: array(cardSchema).defined(),
  }),
  normalizeDetails: details => ({
    ...details,
    question: details.question.trim(),
  }),
  listSearchFields: details => [details.question],
};
