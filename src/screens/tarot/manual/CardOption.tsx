import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, ListRow, PressTarget } from '../../../components';
import { TarotCardFace } from '../../../components/TarotCardFace';
import { TAROT_CARDS } from '../../../data/tarotCards';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { formatKeywords, type Orientation } from '../tarotText';

interface CardOptionProps {
  cardId: number;
  orientation: Orientation;
  isSelected: boolean;
  /** The other position that holds this card. It disables the option. */
  usedPositionName: string | undefined;
  onPress(): void;
}

export function CardOption({
  cardId,
  orientation,
  isSelected,
  usedPositionName,
  onPress,
}: CardOptionProps): ReactElement {
  const { name } = TAROT_CARDS[cardId];
  const caption = usedPositionName
    ? t('tarot.picker.alreadyUsed', { position: usedPositionName })
    : formatKeywords(cardId, orientation);
  return (
    <PressTarget
      aria-label={name}
      aria-selected={isSelected}
      accessibilityHint={caption}
      disabled={usedPositionName !== undefined}
      onPress={onPress}
      style={styles.option}
    >
      <ListRow
        leading={
          <TarotCardFace
            cardId={cardId}
            isReversed={orientation === 'reversed'}
            width={34}
          />
        }
        title={name}
        caption={caption}
        trailing={isSelected && <Icon name="check" />}
      />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  option: { paddingVertical: spacing.xs },
});
