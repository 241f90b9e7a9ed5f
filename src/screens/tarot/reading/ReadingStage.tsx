import { useState, type ReactElement } from 'react';
import {
  AppText,
  Button,
  IconButton,
  type IconName,
} from '../../../components';
import { SPREADS } from '../../../data/spreads';
import { t } from '../../../i18n';
import type { EntryForm } from '../../editors/frame/useEntryForm';
import { RestartButton } from '../RestartButton';
import { StageScreen } from '../StageScreen';
import { formatCardCount } from '../tarotText';
import { ReadingView, type ViewMode } from './ReadingView';
import { useCardReveal } from './useCardReveal';

const VIEW_ICONS: Record<ViewMode, IconName> = {
  spread: 'cards-outline',
  list: 'format-list-bulleted',
};

interface ReadingStageProps {
  form: EntryForm<'tarot'>;
  /** Deals the cards and turns them over. Otherwise they start face up. */
  shouldDeal: boolean;
  onContinue(): void;
  onRestart(): void;
}

export function ReadingStage({
  form,
  shouldDeal,
  onContinue,
  onRestart,
}: ReadingStageProps): ReactElement {
  const { details } = form.values;
  const revealedCount = useCardReveal(details.cards.length, shouldDeal);
  const [viewMode, setViewMode] = useState<ViewMode>('spread');
  const otherViewMode = viewMode === 'spread' ? 'list' : 'spread';
  const hasSeveralCards = details.cards.length > 1;
  const question = details.question.trim();

  return (
    <StageScreen
      form={form}
      title={SPREADS[details.spreadId].name}
      subtitle={
        hasSeveralCards && viewMode === 'spread'
          ? t('tarot.readingSubtitle')
          : formatCardCount(details.spreadId)
      }
      action={
        hasSeveralCards && (
          <IconButton
            icon={VIEW_ICONS[otherViewMode]}
            label={t(`tarot.switchView.${otherViewMode}`)}
            onPress={() => setViewMode(otherViewMode)}
          />
        )
      }
      footer={<Button label={t('tarot.saveAsEntry')} onPress={onContinue} />}
    >
      {question !== '' && (
        <AppText variant="italic" align="center" numberOfLines={2}>
          {t('common.quoted', { text: question })}
        </AppText>
      )}
      <ReadingView
        details={details}
        viewMode={viewMode}
        revealedCount={revealedCount}
      />
      {revealedCount === details.cards.length && (
        <RestartButton onRestart={onRestart} />
      )}
    </StageScreen>
  );
}
