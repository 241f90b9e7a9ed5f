import { array, boolean, number, object, string } from 'yup';
import { SPREAD_IDS, SPREADS, type SpreadId } from '../../data/spreads';
import { TAROT_CARDS } from '../../data/tarotCards';
import { createTextSchema, LIMITS, type IssueMessage } from '../validation';
import type { DetailsDefinition } from './DetailsDefinition';

export interface DrawnCard {
  /** Index into TAROT_CARDS. */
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

export function findCardAt(
  cards: DrawnCard[],
  position: number,
): DrawnCard | undefined {
  return cards.find(card => card.position === position);
}

export function sortByPosition(cards: DrawnCard[]): DrawnCard[] {
  return [...cards].sort((first, second) => first.position - second.position);
}

export function removeCardAt(
  cards: DrawnCard[],
  position: number,
): DrawnCard[] {
  return cards.filter(card => card.position !== position);
}

/** Returns `cards` with `card` in place of any card at the same position. */
export function placeCard(cards: DrawnCard[], card: DrawnCard): DrawnCard[] {
  return sortByPosition([...removeCardAt(cards, card.position), card]);
}

export function listEmptyPositions(
  spreadId: SpreadId,
  cards: DrawnCard[],
): number[] {
  return [...SPREADS[spreadId].positions.keys()].filter(
    position => !findCardAt(cards, position),
  );
}

/** Whether `cards` holds exactly one distinct card for each position of the spread. */
export function isSpreadComplete(
  spreadId: SpreadId,
  cards: DrawnCard[],
): boolean {
  return (
    cards.length === SPREADS[spreadId].positions.length &&
    new Set(cards.map(card => card.cardId)).size === cards.length &&
    listEmptyPositions(spreadId, cards).length === 0
  );
}

const CARDS_REQUIRED: IssueMessage = { code: 'cardsRequired' };

const spreadIdSchema = string().oneOf(SPREAD_IDS).defined();
const cardListSchema = array(
  object({
    cardId: number().integer().min(0).lessThan(TAROT_CARDS.length).defined(),
    position: number().integer().min(0).defined(),
    reversed: boolean().defined(),
  }).defined(),
).defined();

export const tarotDefinition: DetailsDefinition<TarotDetails> = {
  emptyDetails: { spreadId: 'threeCard', question: '', cards: [] },
  schema: object({
    spreadId: spreadIdSchema,
    question: createTextSchema(LIMITS.paragraphLength),
    cards: cardListSchema.test(
      'complete',
      () => CARDS_REQUIRED,
      // Yup runs this test even when `spreadId` or an item of `cards` is malformed.
      (cards, { parent: { spreadId } }) =>
        spreadIdSchema.isValidSync(spreadId, { strict: true }) &&
        cardListSchema.isValidSync(cards, { strict: true }) &&
        isSpreadComplete(spreadId, cards),
    ),
  }),
  normalizeDetails: details => ({
    ...details,
    question: details.question.trim(),
    cards: sortByPosition(details.cards),
  }),
  listSearchFields: details => [
    details.question,
    ...details.cards.map(card => TAROT_CARDS[card.cardId].name),
  ],
};
