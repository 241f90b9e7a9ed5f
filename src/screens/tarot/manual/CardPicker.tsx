import { useState, type ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import {
  Button,
  Chip,
  ChoiceChips,
  Divider,
  EmptyState,
  SearchField,
  type FieldProps,
} from '../../../components';
import { SPREADS, type SpreadId } from '../../../data/spreads';
import { SUITS, TAROT_CARDS, type TarotCard } from '../../../data/tarotCards';
import { findCardAt, type DrawnCard } from '../../../domain/entry/tarot';
import { searchCards } from '../../../domain/tarot/searchCards';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { getOrientation, ORIENTATIONS, type Orientation } from '../tarotText';
import { CardOption } from './CardOption';

const CARD_GROUPS = ['major', ...SUITS] as const;
type CardGroup = (typeof CARD_GROUPS)[number];

function GroupChips({ value, onChange }: FieldProps<CardGroup>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('tarot.picker.groups')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.groups}
    >
      {CARD_GROUPS.map(group => (
        <Chip
          key={group}
          role="radio"
          label={t(`tarot.picker.group.${group}`)}
          isSelected={group === value}
          onPress={() => onChange(group)}
          style={styles.group}
        />
      ))}
    </ScrollView>
  );
}

interface CardPickerProps {
  spreadId: SpreadId;
  cards: DrawnCard[];
  position: number;
  /** Called when the card already at `position` changes orientation. */
  onChange(card: DrawnCard): void;
  onPick(card: DrawnCard): void;
  onRemove(): void;
}

/** Chooses the card and orientation of one position. Cards at other positions are disabled. */
export function CardPicker({
  spreadId,
  cards,
  position,
  onChange,
  onPick,
  onRemove,
}: CardPickerProps): ReactElement {
  const currentCard = findCardAt(cards, position);
  const [searchText, setSearchText] = useState('');
  const [group, setGroup] = useState<CardGroup>(
    (currentCard && TAROT_CARDS[currentCard.cardId].suit) ?? 'major',
  );
  const [orientation, setOrientation] = useState(
    currentCard ? getOrientation(currentCard) : 'upright',
  );
  const isSearching = searchText.trim() !== '';
  const options = isSearching
    ? searchCards(searchText)
    : TAROT_CARDS.filter(card => (card.suit ?? 'major') === group);

  function changeOrientation(nextOrientation: Orientation): void {
    setOrientation(nextOrientation);
    if (currentCard) {
      onChange({ ...currentCard, reversed: nextOrientation === 'reversed' });
    }
  }

  function renderOption({ id: cardId }: TarotCard): ReactElement {
    const otherCard = cards.find(
      card => card.cardId === cardId && card !== currentCard,
    );
    return (
      <CardOption
        cardId={cardId}
        orientation={orientation}
        isSelected={cardId === currentCard?.cardId}
        usedPositionName={
          otherCard && SPREADS[spreadId].positions[otherCard.position]
        }
        onPress={() =>
          onPick({ cardId, position, reversed: orientation === 'reversed' })
        }
      />
    );
  }

  return (
    <>
      <SearchField
        label={t('tarot.picker.search')}
        value={searchText}
        onChange={setSearchText}
      />
      <ChoiceChips
        label={t('tarot.orientation.label')}
        options={ORIENTATIONS}
        value={orientation}
        getOptionLabel={option => t(`tarot.orientation.${option}`)}
        onChange={changeOrientation}
      />
      <FlatList
        data={options}
        keyExtractor={card => String(card.id)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          isSearching ? null : <GroupChips value={group} onChange={setGroup} />
        }
        ListEmptyComponent={<EmptyState message={t('tarot.picker.noMatch')} />}
      />
      {/* During a search the keyboard leaves little room for results. */}
      {currentCard && !isSearching && (
        <Button
          variant="text"
          label={t('common.removeItem', {
            name: TAROT_CARDS[currentCard.cardId].name,
          })}
          onPress={onRemove}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  groups: { flexGrow: 1, gap: spacing.xs, paddingBottom: spacing.sm },
  group: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
