import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { PageTurn } from '../../../components';
import { TAROT_CARDS } from '../../../data/tarotCards';
import { sortByPosition, type TarotDetails } from '../../../domain/entry/tarot';
import { spacing } from '../../../theme';
import { SpreadBoard } from '../board/SpreadBoard';
import { findCrossedPosition } from '../board/spreadLayout';
import { getOrientation } from '../tarotText';
import { CardMeaning } from './CardMeaning';

export const VIEW_MODES = ['spread', 'list'] as const;
export type ViewMode = (typeof VIEW_MODES)[number];

interface ReadingViewProps {
  /** Must have a card for every position. */
  details: TarotDetails;
  viewMode: ViewMode;
  revealedCount?: number;
}

/** A reading as its spread with the meaning of the selected card, or as a list of every meaning. */
export function ReadingView({
  details,
  viewMode,
  revealedCount = details.cards.length,
}: ReadingViewProps): ReactElement {
  const [selectedPosition, setSelectedPosition] = useState(0);
  const { spreadId } = details;
  const cards = sortByPosition(details.cards);
  const isRevealed = revealedCount === cards.length;

  function selectCard(pressedPosition: number): void {
    // Little of a crossed card is exposed, so a second tap on the card above it selects it.
    const position =
      pressedPosition === selectedPosition
        ? (findCrossedPosition(spreadId, pressedPosition) ?? pressedPosition)
        : pressedPosition;
    const card = cards[position];
    setSelectedPosition(position);
    AccessibilityInfo.announceForAccessibility(
      TAROT_CARDS[card.cardId][getOrientation(card)],
    );
  }

  if (viewMode === 'list') {
    return (
      <View style={styles.list}>
        {cards.map(card => (
          <CardMeaning key={card.position} spreadId={spreadId} card={card} />
        ))}
      </View>
    );
  }
  return (
    <>
      <SpreadBoard
        spreadId={spreadId}
        cards={cards}
        selectedPosition={isRevealed ? selectedPosition : undefined}
        revealedCount={revealedCount}
        onSelect={selectCard}
      />
      {isRevealed && (
        <PageTurn key={selectedPosition}>
          <CardMeaning spreadId={spreadId} card={cards[selectedPosition]} />
        </PageTurn>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
