import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCardShape } from '../../../components/TarotCardFace';
import type { SpreadId } from '../../../data/spreads';
import { colors } from '../../../theme';
import { computeSpreadLayout, fitCardWidth } from '../board/spreadLayout';

const BOUNDS = { width: 56, height: 54 };
const MAX_CARD_WIDTH = 22;
// Widens the gaps between cards, which would be under a point at this scale.
const CARD_INSET = 1;

interface SpreadDiagramProps {
  spreadId: SpreadId;
  isFilled: boolean;
}

export function SpreadDiagram({
  spreadId,
  isFilled,
}: SpreadDiagramProps): ReactElement {
  const cardWidth = Math.min(MAX_CARD_WIDTH, fitCardWidth(spreadId, BOUNDS));
  const { slots, width, height } = computeSpreadLayout(spreadId, cardWidth);
  return (
    <View aria-hidden style={styles.diagram}>
      <View style={{ width, height }}>
        {slots.map(({ left, top, crossedPosition }, position) => (
          <View
            key={position}
            style={[
              getCardShape(cardWidth - CARD_INSET),
              styles.card,
              isFilled && styles.filled,
              crossedPosition !== undefined && styles.crossing,
              { left, top },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { ...BOUNDS, alignItems: 'center', justifyContent: 'center' },
  card: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: 2,
  },
  filled: { backgroundColor: colors.accent },
  crossing: { transform: [{ rotate: '90deg' }] },
});
