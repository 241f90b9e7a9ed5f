import type { ReactElement } from 'react';
import { Button, ButtonRow, Sheet } from '../../../components';
import { SPREADS, type SpreadId } from '../../../data/spreads';
import type { DrawnCard } from '../../../domain/entry/tarot';
import { t } from '../../../i18n';
import { CardMeaning } from './CardMeaning';

interface MeaningSheetProps {
  isVisible: boolean;
  spreadId: SpreadId;
  card: DrawnCard;
  onSelect(position: number): void;
  onClose(): void;
}

/** The meaning of one card, with buttons that step through the spread. */
export function MeaningSheet({
  spreadId,
  card,
  onSelect,
  ...sheetProps
}: MeaningSheetProps): ReactElement {
  const { name, positions } = SPREADS[spreadId];
  const { position } = card;
  return (
    <Sheet
      {...sheetProps}
      title={name}
      footer={
        positions.length > 1 && (
          <ButtonRow>
            <Button
              variant="compact"
              label={t('tarot.previousCard')}
              disabled={position === 0}
              onPress={() => onSelect(position - 1)}
            />
            <Button
              variant="compact"
              label={t('tarot.nextCard')}
              disabled={position === positions.length - 1}
              onPress={() => onSelect(position + 1)}
            />
          </ButtonRow>
        )
      }
    >
      <CardMeaning spreadId={spreadId} card={card} />
    </Sheet>
  );
}
