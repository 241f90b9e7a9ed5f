import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card } from '../../../components';
import { TarotCardFace } from '../../../components/TarotCardFace';
import { SPREADS, type SpreadId } from '../../../data/spreads';
import { TAROT_CARDS } from '../../../data/tarotCards';
import type { DrawnCard } from '../../../domain/entry/tarot';
import { t } from '../../../i18n';
import { joinWithDots } from '../../../i18n/formatText';
import { spacing } from '../../../theme';
import { formatKeywords, formatPosition, getOrientation } from '../tarotText';

// Below this window width, in points at 100% text size, the meaning moves beneath the picture.
const MIN_WIDE_WINDOW_WIDTH = 360;

interface CardMeaningProps {
  spreadId: SpreadId;
  card: DrawnCard;
}

/** A card's position, name, and the keywords and meaning of its orientation. */
export function CardMeaning({
  spreadId,
  card,
}: CardMeaningProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_WIDE_WINDOW_WIDTH;
  const { cardId, position } = card;
  const orientation = getOrientation(card);
  const meaning = (
    <AppText variant="label" style={styles.meaning}>
      {TAROT_CARDS[cardId][orientation]}
    </AppText>
  );
  return (
    <Card>
      <View style={styles.row}>
        {/* The board already shows a single card at full size. */}
        {spreadId !== 'single' && (
          <TarotCardFace
            cardId={cardId}
            isReversed={card.reversed}
            width={isWide ? 86 : 56}
          />
        )}
        <View style={styles.text}>
          <AppText variant="overline" color="accent">
            {formatPosition(spreadId, position)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {SPREADS[spreadId].positionHints[position]}
          </AppText>
          <AppText variant="heading" role="heading" style={styles.name}>
            {TAROT_CARDS[cardId].name}
          </AppText>
          <AppText variant="captionItalic" color="accent">
            {joinWithDots([
              t(`tarot.orientation.${orientation}`),
              formatKeywords(cardId, orientation),
            ])}
          </AppText>
          {isWide && meaning}
        </View>
      </View>
      {!isWide && meaning}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  name: { marginTop: spacing.xs },
  meaning: { marginTop: spacing.xs },
});
