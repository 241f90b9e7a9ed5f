import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, PressTarget } from '../../../components';
import { getCardShape } from '../../../components/TarotCardFace';
import { SPREADS, type SpreadId } from '../../../data/spreads';
import { findCardAt, type DrawnCard } from '../../../domain/entry/tarot';
import { colors, shadows, spacing } from '../../../theme';
import { formatSlotLabel } from '../tarotText';
import { DealtSlot } from './DealtSlot';
import { EmptySlot } from './EmptySlot';
import { FlipCard } from './FlipCard';
import { computeSpreadLayout, fitBoardCardWidth } from './spreadLayout';

// The header, the question, the selected card's meaning and the footer share the screen with the board.
const RESERVED_HEIGHT = 472;
const MIN_HEIGHT_FRACTION = 0.42;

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
    height: Math.max(
      windowSize.height - RESERVED_HEIGHT,
      windowSize.height * MIN_HEIGHT_FRACTION,
    ),
  });
  const { slots, width, height } = computeSpreadLayout(spreadId, cardWidth);
  const deckSlot = { left: (width - cardWidth) / 2, top: 0 };

  return (
    <View style={styles.board}>
      <View style={{ width, height }}>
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
              isOnTop={isSelected && !card}
            >
              <PressTarget
                aria-label={formatSlotLabel(spreadId, position, card)}
                aria-selected={isSelected}
                onPress={() => onSelect(position)}
              >
                {card ? (
                  <FlipCard card={card} width={cardWidth} isFaceUp={isFaceUp} />
                ) : (
                  <EmptySlot
                    position={position}
                    width={cardWidth}
                    isCrossing={slot.crossedPosition !== undefined}
                  />
                )}
                {isSelected && (
                  <View style={[styles.selection, getCardShape(cardWidth)]} />
                )}
              </PressTarget>
            </DealtSlot>
          );
        })}
      </View>
      {/* The larger spreads have no room for captions. */}
      {spreadId === 'threeCard' && (
        <View aria-hidden style={styles.captions}>
          {SPREADS[spreadId].positions.map(name => (
            <AppText
              key={name}
              variant="overline"
              color="accent"
              align="center"
              style={{ width: cardWidth }}
            >
              {name}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { alignSelf: 'center', gap: spacing.sm },
  captions: { flexDirection: 'row', justifyContent: 'space-between' },
  selection: {
    position: 'absolute',
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineOffset: 1,
    outlineColor: colors.accent,
    boxShadow: shadows.glow,
  },
});
