import type { CardText } from './tarotCardText/CardText';
import { CUPS } from './tarotCardText/cups';
import { MAJOR_ARCANA } from './tarotCardText/majorArcana';
import { PENTACLES } from './tarotCardText/pentacles';
import { SWORDS } from './tarotCardText/swords';
import { WANDS } from './tarotCardText/wands';

export const SUITS = ['wands', 'cups', 'swords', 'pentacles'] as const;
export type Suit = (typeof SUITS)[number];

export interface TarotCard extends CardText {
  id: number;
  arcana: 'major' | 'minor';
  suit: Suit | null;
  /** 0–21 in the major arcana, and 1 (ace) to 14 (king) in a suit. */
  rank: number;
}

function createCards(
  texts: CardText[],
  suit: Suit | null,
): Omit<TarotCard, 'id'>[] {
  return texts.map((text, index) => ({
    ...text,
    arcana: suit ? 'minor' : 'major',
    suit,
    rank: suit ? index + 1 : index,
  }));
}

/** Indexed by id. Readings store these ids, so the order must not change. */
export const TAROT_CARDS: readonly TarotCard[] = [
  ...createCards(MAJOR_ARCANA, null),
  ...createCards(WANDS, 'wands'),
  ...createCards(CUPS, 'cups'),
  ...createCards(SWORDS, 'swords'),
  ...createCards(PENTACLES, 'pentacles'),
].map((card, id) => ({ ...card, id }));

/** The words that other decks print in place of a word of a card's name, in lower case. */
export const CARD_NAME_SYNONYMS: Record<string, string[] | undefined> = {
  wands: ['rods', 'staves', 'batons'],
  cups: ['chalices'],
  pentacles: ['coins', 'disks', 'discs'],
  page: ['knave'],
  judgement: ['judgment'],
};
