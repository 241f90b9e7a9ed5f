import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { PageTurn } from '../../../components';
import type { SpreadId } from '../../../data/spreads';
import { TAROT_CARDS } from '../../../data/tarotCards';
import type { DrawnCard } from '../../../domain/entry/tarot';
import { SpreadBoard } from '../board/SpreadBoard';
import { findCrossedPosition } from '../board/spreadLayout';
import { formatSlotLabel, getOrientation } from '../tarotText';
import { CardMeaning } from './CardMeaning';
import { MeaningSheet } from './MeaningSheet';

// The screen's footer, plus the card's name and the first lines of its meaning.
const MIN_HEIGHT_BELOW_BOARD = 260;

interface SpreadViewProps {
  spreadId: SpreadId;
  /** Indexed by position. */
  cards: DrawnCard[];
  revealedCount?: number;
}

/** The board above the meaning of the selected card. When that is out of view, a tap opens it in a sheet. */
export function SpreadView({
  spreadId,
  cards,
  revealedCount = cards.length,
}: SpreadViewProps): ReactElement {
  const windowHeight = useWindowDimensions().height;
  const meaningRef = useRef<View>(null);
  const [selectedPosition, setSelectedPosition] = useState(0);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isRevealed = revealedCount === cards.length;

  function selectCard(position: number): void {
    const card = cards[position];
    const meaning = TAROT_CARDS[card.cardId][getOrientation(card)];
    setSelectedPosition(position);
    AccessibilityInfo.announceForAccessibility(
      `${formatSlotLabel(spreadId, position, card)}. ${meaning}`,
    );
  }

  function handleBoardPress(position: number): void {
    // Little of a crossed card is exposed, so a second tap on the card above it selects it.
    const crossedPosition = findCrossedPosition(spreadId, position) ?? position;
    selectCard(position === selectedPosition ? crossedPosition : position);
    meaningRef.current?.measureInWindow((_left, top) =>
      setIsSheetVisible(windowHeight - top < MIN_HEIGHT_BELOW_BOARD),
    );
  }

  return (
    <>
      <SpreadBoard
        spreadId={spreadId}
        cards={cards}
        selectedPosition={isRevealed ? selectedPosition : undefined}
        revealedCount={revealedCount}
        onSelect={handleBoardPress}
      />
      {isRevealed && (
        <View ref={meaningRef} collapsable={false}>
          <PageTurn key={selectedPosition}>
            <CardMeaning spreadId={spreadId} card={cards[selectedPosition]} />
          </PageTurn>
          <MeaningSheet
            isVisible={isSheetVisible}
            spreadId={spreadId}
            card={cards[selectedPosition]}
            onSelect={selectCard}
            onClose={() => setIsSheetVisible(false)}
          />
        </View>
      )}
    </>
  );
}
