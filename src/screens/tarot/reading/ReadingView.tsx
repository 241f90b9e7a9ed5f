import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sortByPosition, type TarotDetails } from '../../../domain/entry/tarot';
import { spacing } from '../../../theme';
import { CardMeaning } from './CardMeaning';
import { SpreadView } from './SpreadView';

export const VIEW_MODES = ['spread', 'list'] as const;
export type ViewMode = (typeof VIEW_MODES)[number];

interface ReadingViewProps {
  /** Must have a card for every position. */
  details: TarotDetails;
  viewMode: ViewMode;
  revealedCount?: number;
}

/** A reading as its spread, or as a list of every meaning. */
export function ReadingView({
  details,
  viewMode,
  revealedCount,
}: ReadingViewProps): ReactElement {
  const { spreadId } = details;
  const cards = sortByPosition(details.cards);
  return viewMode === 'spread' ? (
    <SpreadView
      spreadId={spreadId}
      cards={cards}
      revealedCount={revealedCount}
    />
  ) : (
    <View style={styles.list}>
      {cards.map(card => (
        <CardMeaning key={card.position} spreadId={spreadId} card={card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
