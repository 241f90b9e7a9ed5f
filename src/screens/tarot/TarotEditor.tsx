import { useState, type ReactElement } from 'react';
import { isSpreadComplete, type TarotDetails } from '../../domain/entry/tarot';
import { createOccurrence } from '../../domain/localTime';
import { drawCards } from '../../domain/tarot/drawCards';
import { useServices } from '../../hooks/useAppRuntime';
import { t } from '../../i18n';
import {
  useEntryForm,
  type EditorProps,
  type EntryForm,
} from '../editors/frame/useEntryForm';
import { DetailsStage } from './DetailsStage';
import { ManualStage } from './manual/ManualStage';
import { ReadingStage } from './reading/ReadingStage';
import { SetupStage } from './setup/SetupStage';

type Stage = 'setup' | 'manual' | 'dealing' | 'reading' | 'details';

interface FlowProps {
  form: EntryForm<'tarot'>;
}

/** A draft does not store its stage, so the stage follows from its cards. */
function getInitialStage({ spreadId, cards }: TarotDetails): Stage {
  if (cards.length === 0) {
    return 'setup';
  }
  return isSpreadComplete(spreadId, cards) ? 'reading' : 'manual';
}

function NewReadingFlow({ form }: FlowProps): ReactElement {
  const { clock, random } = useServices();
  const { details } = form.values;
  const [stage, setStage] = useState(() => getInitialStage(details));
  const setCards = form.bindDetail('cards').onChange;

  function dealCards(): void {
    // The moon is that of the draw, even when the question comes from an older draft.
    form.bindField('occurrence').onChange(createOccurrence(clock.getNow()));
    setCards(drawCards(details.spreadId, random.getUint32));
    setStage('dealing');
  }

  function restartReading(): void {
    setCards([]);
    setStage('setup');
  }

  switch (stage) {
    case 'setup':
      return (
        <SetupStage
          form={form}
          onShuffled={dealCards}
          onEnterManually={() => setStage('manual')}
        />
      );
    case 'manual':
      return (
        <ManualStage
          form={form}
          finishLabel={t('tarot.manual.finish')}
          onFinish={() => setStage('reading')}
          onBack={details.cards.length === 0 ? restartReading : undefined}
          onRestart={restartReading}
        />
      );
    case 'dealing':
    case 'reading':
      return (
        <ReadingStage
          form={form}
          shouldDeal={stage === 'dealing'}
          onContinue={() => setStage('details')}
          onRestart={restartReading}
        />
      );
    case 'details':
      return (
        <DetailsStage
          form={form}
          onChangeCards={() => setStage('manual')}
          onBack={() => setStage('reading')}
        />
      );
  }
}

/** A saved reading keeps its spread, so editing it needs no premium access. */
function SavedReadingFlow({ form }: FlowProps): ReactElement {
  const [isChangingCards, setIsChangingCards] = useState(false);
  return isChangingCards ? (
    <ManualStage
      form={form}
      finishLabel={t('common.done')}
      onFinish={() => setIsChangingCards(false)}
      onBack={() => setIsChangingCards(false)}
    />
  ) : (
    <DetailsStage form={form} onChangeCards={() => setIsChangingCards(true)} />
  );
}

/** The tarot reader. Its stages share one form, and therefore one draft. */
export function TarotEditor({ source }: EditorProps<'tarot'>): ReactElement {
  const form = useEntryForm(source);
  return source.target.entryId === undefined ? (
    <NewReadingFlow form={form} />
  ) : (
    <SavedReadingFlow form={form} />
  );
}
