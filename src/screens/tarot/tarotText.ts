import { SPREADS, type SpreadId } from '../../data/spreads';
import { TAROT_CARDS } from '../../data/tarotCards';
import type { DrawnCard } from '../../domain/entry/tarot';
import { t } from '../../i18n';
import { joinWithDots } from '../../i18n/formatText';

export const ORIENTATIONS = ['upright', 'reversed'] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

export function getOrientation(card: DrawnCard): Orientation {
  return card.reversed ? 'reversed' : 'upright';
}

export function formatKeywords(
  cardId: number,
  orientation: Orientation,
): string {
  const { keywords, reversedKeywords } = TAROT_CARDS[cardId];
  return (orientation === 'upright' ? keywords : reversedKeywords).join(', ');
}

export function formatCardCount(spreadId: SpreadId): string {
  return t('tarot.cardCount', { count: SPREADS[spreadId].positions.length });
}

/** For example "3 · Crown". */
export function formatPosition(spreadId: SpreadId, position: number): string {
  const { positions } = SPREADS[spreadId];
  return joinWithDots([
    positions.length > 1 && String(position + 1),
    positions[position],
  ]);
}

/** For example "Crown: The Sun, upright". */
export function formatSlotLabel(
  spreadId: SpreadId,
  position: number,
  card: DrawnCard | undefined,
): string {
  const positionName = SPREADS[spreadId].positions[position];
  return card
    ? t(`tarot.slot.${getOrientation(card)}`, {
        position: positionName,
        card: TAROT_CARDS[card.cardId].name,
      })
    : t('tarot.slot.empty', { position: positionName });
}
