import {
  CARD_NAME_SYNONYMS,
  TAROT_CARDS,
  type TarotCard,
} from '../../data/tarotCards';
import { normalizeSearchText } from '../searchText';

function listCardTokens({ name, rank }: TarotCard): string[] {
  const words = normalizeSearchText(name).split(' ');
  const synonyms = words.flatMap(word => CARD_NAME_SYNONYMS[word] ?? []);
  return [...words, ...synonyms, String(rank)];
}

/** Returns the cards for which every typed word starts a word of the name, a synonym or the rank. */
export function searchCards(searchText: string): TarotCard[] {
  // Decks disagree on the article, as in "The Wheel of Fortune".
  const prefixes = normalizeSearchText(searchText)
    .replace(/^the /, '')
    .split(' ');
  return TAROT_CARDS.filter(card => {
    const tokens = listCardTokens(card);
    return prefixes.every(prefix =>
      tokens.some(token => token.startsWith(prefix)),
    );
  });
}
