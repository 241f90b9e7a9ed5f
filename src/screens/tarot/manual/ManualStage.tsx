import { useState, type ReactElement } from 'react';
import { Button, RowGroup, Section, Sheet } from '../../../components';
import { SPREADS } from '../../../data/spreads';
import {
  findCardAt,
  listEmptyPositions,
  placeCard,
  removeCardAt,
  type DrawnCard,
} from '../../../domain/entry/tarot';
import { t } from '../../../i18n';
import type { EntryForm } from '../../editors/frame/useEntryForm';
import { SpreadBoard } from '../board/SpreadBoard';
import { RestartButton } from '../RestartButton';
import { StageScreen } from '../StageScreen';
import { formatPosition } from '../tarotText';
import { CardPicker } from './CardPicker';
import { PositionRow } from './PositionRow';

interface ManualStageProps {
  form: EntryForm<'tarot'>;
  finishLabel: string;
  /** Offered once every position has a card. */
  onFinish(): void;
  onBack?(): void;
  onRestart?(): void;
}

/** Enters or corrects the cards of a reading one by one. */
export function ManualStage({
  form,
  finishLabel,
  onFinish,
  onBack,
  onRestart,
}: ManualStageProps): ReactElement {
  const { spreadId } = form.values.details;
  const { value: cards, onChange: setCards } = form.bindDetail('cards');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [pickerPosition, setPickerPosition] = useState(0);
  const spread = SPREADS[spreadId];
  const nextPosition = listEmptyPositions(spreadId, cards).at(0);

  function openPicker(position: number): void {
    setPickerPosition(position);
    setIsPickerVisible(true);
  }

  function closePicker(nextCards: DrawnCard[]): void {
    setIsPickerVisible(false);
    setCards(nextCards);
  }

  function updateCard(card: DrawnCard): void {
    setCards(placeCard(cards, card));
  }

  return (
    <StageScreen
      form={form}
      title={spread.name}
      subtitle={t('tarot.manual.subtitle')}
      onBack={onBack}
      footer={
        nextPosition === undefined ? (
          <Button label={finishLabel} onPress={onFinish} />
        ) : (
          <Button
            label={t('tarot.manual.chooseNext', { number: nextPosition + 1 })}
            onPress={() => openPicker(nextPosition)}
          />
        )
      }
    >
      <SpreadBoard
        spreadId={spreadId}
        cards={cards}
        selectedPosition={nextPosition}
        onSelect={openPicker}
      />
      <Section
        title={t('tarot.manual.cards')}
        note={t('tarot.manual.progress', {
          chosenCount: cards.length,
          totalCount: spread.positions.length,
        })}
      >
        <RowGroup>
          {spread.positions.map((name, position) => (
            <PositionRow
              key={name}
              spreadId={spreadId}
              position={position}
              card={findCardAt(cards, position)}
              onPress={() => openPicker(position)}
              onChange={updateCard}
            />
          ))}
        </RowGroup>
      </Section>
      {onRestart && cards.length > 0 && <RestartButton onRestart={onRestart} />}
      <Sheet
        isVisible={isPickerVisible}
        height="full"
        title={formatPosition(spreadId, pickerPosition)}
        subtitle={spread.positionHints[pickerPosition]}
        onClose={() => setIsPickerVisible(false)}
      >
        <CardPicker
          key={pickerPosition}
          spreadId={spreadId}
          cards={cards}
          position={pickerPosition}
          onChange={updateCard}
          onRemove={() => closePicker(removeCardAt(cards, pickerPosition))}
          onPick={card => closePicker(placeCard(cards, card))}
        />
      </Sheet>
    </StageScreen>
  );
}
