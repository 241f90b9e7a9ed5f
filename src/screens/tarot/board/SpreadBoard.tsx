import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, PressTarget } from '../../../components';
import { getCardShape } from '../../../components/TarotCardFace';
import type { SpreadId } from '../../../data/spreads';
import { findCardAt, type DrawnCard } from '../../../domain/entry/tarot';
import { colors, shadows, spacing } from '../../../theme';
import { formatSlotLabel } from '../tarotText';
import { DealtSlot } from './DealtSlot';
import { FlipCard } from './FlipCard';
import { computeSpreadLayout, fitBoardCardWidth } from './spreadLayout';

// Leaves room for the selected card's meaning beneath the board.
const MAX_WINDOW_HEIGHT_FRACTION = 0.44;

interface SpreadBoardProps {
  spreadId: SpreadId;
  /** A position without a card shows its number. */
  cards: DrawnCard[];
  selectedPosition: number | undefined;
  /** Cards from this position on lie face down. A card that mounts face down is dealt from the deck. */
  revealedCount?: number;
  onSelect(position: number): void;
}

/** The cards of a reading in the geometry of its spread. */
export function SpreadBoard({
  spreadId,
  cards,
  selectedPosition,
  revealedCount = Infinity,
  onSelect,
}: SpreadBoardProps): ReactElement {
  const windowSize = useWindowDimensions();
  const cardWidth = fitBoardCardWidth(spreadId, {
    width: windowSize.width - 2 * spacing.gutter,
    height: windowSize.height * MAX_WINDOW_HEIGHT_FRACTION,
  });
  const cardShape = getCardShape(cardWidth);
  const { slots, width, height } = computeSpreadLayout(spreadId, cardWidth);
  const deckSlot = { left: (width - cardWidth) / 2, top: 0 };

  return (
    <View style={[styles.board, { width, height }]}>
      {slots.map((slot, position) => {
        const card = findCardAt(cards, position);
        const isFaceUp = position < revealedCount;
        const isSelected = position === selectedPosition;
        return (
          <DealtSlot
            key={position}
            slot={slot}
            deckSlot={deckSlot}
            position={position}
            shouldAnimate={!isFaceUp}
          >
            <PressTarget
              aria-label={formatSlotLabel(spreadId, position, card)}
              aria-selected={isSelected}
              onPress={() => onSelect(position)}
            >
              {card ? (
                <FlipCard card={card} width={cardWidth} isFaceUp={isFaceUp} />
              ) : (
                <View style={[styles.emptySlot, cardShape]}>
                  <AppText
                    variant="fixedLarge"
                    color="accent"
                    style={
                      slot.crossedPosition !== undefined &&
                      styles.crossingNumber
                    }
                  >
                    {position + 1}
                  </AppText>
                </View>
              )}
              {isSelected && <View style={[styles.selection, cardShape]} />}
            </PressTarget>
          </DealtSlot>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { alignSelf: 'center' },
  emptySlot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentBorder,
    backgroundColor: colors.input,
  },
  crossingNumber: { transform: [{ rotate: '90deg' }] },
  selection: {
    position: 'absolute',
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineOffset: 1,
    outlineColor: colors.accent,
    boxShadow: shadows.glow,
  },
});
