import type { ReactElement } from 'react';
import {
  Card,
  FieldError,
  Icon,
  ListRow,
  TarotThumbnail,
  TextField,
} from '../../components';
import { SPREADS } from '../../data/spreads';
import { t } from '../../i18n';
import { EditorFrame } from '../editors/frame/EditorFrame';
import type { EntryForm } from '../editors/frame/useEntryForm';
import { QuestionField } from './QuestionField';
import { useHardwareBack } from './useHardwareBack';

interface DetailsStageProps {
  form: EntryForm<'tarot'>;
  onChangeCards(): void;
  onBack?(): void;
}

/** The entry form of a reading. */
export function DetailsStage({
  form,
  onChangeCards,
  onBack,
}: DetailsStageProps): ReactElement {
  const { spreadId, cards } = form.values.details;
  const { error } = form.bindDetail('cards');
  useHardwareBack(onBack);
  return (
    <EditorFrame
      form={form}
      onBack={onBack}
      leading={
        <>
          <Card aria-label={t('tarot.changeCards')} onPress={onChangeCards}>
            <ListRow
              leading={<TarotThumbnail cards={cards} height={64} />}
              title={SPREADS[spreadId].name}
              caption={t('tarot.changeCards')}
              trailing={<Icon name="chevron-right" color="textSecondary" />}
            />
          </Card>
          {error ? <FieldError message={error} /> : null}
        </>
      }
    >
      <QuestionField {...form.bindDetail('question')} />
      <TextField
        label={t('entry.notes')}
        note={t('common.optional')}
        placeholder={t('tarot.notesPlaceholder')}
        minLineCount={3}
        {...form.bindField('body')}
      />
    </EditorFrame>
  );
}
