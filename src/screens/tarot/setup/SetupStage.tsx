import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components';
import { SPREADS, type SpreadId } from '../../../data/spreads';
import { useServices } from '../../../hooks/useAppRuntime';
import { usePremiumAccess } from '../../../hooks/usePremiumAccess';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { t } from '../../../i18n';
import type { EntryForm } from '../../editors/frame/useEntryForm';
import { useStackNavigation } from '../../shared/useStackNavigation';
import { QuestionField } from '../QuestionField';
import { StageScreen } from '../StageScreen';
import { DeckFan, SHUFFLE_DURATION_MS } from './DeckFan';
import { SpreadPicker } from './SpreadPicker';

interface SetupStageProps {
  form: EntryForm<'tarot'>;
  onShuffled(): void;
  onEnterManually(): void;
}

/** The choice of spread and question. This is the only stage that checks premium access. */
export function SetupStage({
  form,
  onShuffled,
  onEnterManually,
}: SetupStageProps): ReactElement {
  const navigation = useStackNavigation();
  const { haptics } = useServices();
  const hasPremiumAccess = usePremiumAccess();
  const [isShuffling, setIsShuffling] = useState(false);
  const spreadField = form.bindDetail('spreadId');
  const needsPremium = isSpreadLocked(spreadField.value);

  const handleShuffled = useStableCallback(onShuffled);
  useEffect(() => {
    if (!isShuffling) {
      return;
    }
    const timer = setTimeout(handleShuffled, SHUFFLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isShuffling, handleShuffled]);

  function isSpreadLocked(spreadId: SpreadId): boolean {
    return SPREADS[spreadId].isPremium && !hasPremiumAccess;
  }

  function openPremium(): void {
    navigation.navigate('Premium');
  }

  // A locked spread is selected too, so that a purchase returns to it.
  function selectSpread(spreadId: SpreadId): void {
    spreadField.onChange(spreadId);
    if (isSpreadLocked(spreadId)) {
      openPremium();
    }
  }

  function startShuffle(): void {
    Keyboard.dismiss();
    haptics.trigger('medium');
    setIsShuffling(true);
  }

  return (
    <StageScreen
      form={form}
      title={t('entry.type.tarot')}
      subtitle={t('tarot.setupSubtitle')}
      footer={
        needsPremium ? (
          <Button label={t('tarot.unlock')} onPress={openPremium} />
        ) : (
          <Button
            label={t(isShuffling ? 'tarot.shuffling' : 'tarot.draw')}
            isBusy={isShuffling}
            onPress={startShuffle}
          />
        )
      }
    >
      <DeckFan isShuffling={isShuffling} />
      <SpreadPicker
        value={spreadField.value}
        isDisabled={isShuffling}
        isSpreadLocked={isSpreadLocked}
        onChange={selectSpread}
      />
      <QuestionField {...form.bindDetail('question')} />
      <Button
        variant="text"
        label={t('tarot.recordOwnDeck')}
        disabled={isShuffling}
        onPress={needsPremium ? openPremium : onEnterManually}
      />
    </StageScreen>
  );
}
