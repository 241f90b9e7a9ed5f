import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, ListRow } from '../../../components';
import { TarotCardFace } from '../../../components/TarotCardFace';
import { SPREADS, type SpreadId } from '../../../data/spreads';
import { TAROT_CARDS } from '../../../data/tarotCards';
import type { DrawnCard } from '../../../domain/entry/tarot';
import { t } from '../../../i18n';
import { joinWithDots } from '../../../i18n/formatText';
import { formatPosition, getOrientation } from '../tarotText';

interface PositionRowProps {
  spreadId: SpreadId;
  position: number;
  card: DrawnCard | undefined;
  onPress(): void;
  onChange(card: DrawnCard): void;
}

/** A position of the spread, with its card and a switch for the card's orientation. */
export function PositionRow({
  spreadId,
  position,
  card,
  onPress,
  onChange,
}: PositionRowProps): ReactElement {
  const positionText = formatPosition(spreadId, position);
  if (!card) {
    return (
      <ListRow
        icon="plus"
        color="accent"
        title={positionText}
        caption={SPREADS[spreadId].positionHints[position]}
        onPress={onPress}
      />
    );
  }
  const { name } = TAROT_CARDS[card.cardId];
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          leading={
            <TarotCardFace
              cardId={card.cardId}
              isReversed={card.reversed}
              width={22}
            />
          }
          title={name}
          caption={joinWithDots([
            positionText,
            t(`tarot.orientation.${getOrientation(card)}`),
          ])}
          onPress={onPress}
        />
      </View>
      <IconButton
        role="switch"
        icon="swap-vertical"
        isOutlined
        color={card.reversed ? 'accent' : 'textSecondary'}
        label={t('tarot.manual.reverseCard', { card: name })}
        aria-checked={card.reversed}
        onPress={() => onChange({ ...card, reversed: !card.reversed })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
