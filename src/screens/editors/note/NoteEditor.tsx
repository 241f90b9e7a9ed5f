import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  Screen,
  ScrollBody,
  TextField,
} from '../../../components';
import { t } from '../../../i18n';
import {
  showSavedEntry,
  useStackNavigation,
} from '../../shared/useStackNavigation';
import { AttachmentFields, DateAndTitleFields } from '../frame/EditorFrame';
import { formatEditorTitle } from '../frame/editorText';
import type { EditorProps } from '../frame/useEntryForm';
import { LeaveNoteDialog } from './LeaveNoteDialog';
import { useNoteForm } from './useNoteForm';

export function NoteEditor({ source }: EditorProps<'note'>): ReactElement {
  const navigation = useStackNavigation();
  const form = useNoteForm(source);
  const [isFinishing, setIsFinishing] = useState(false);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  const hasFailed = form.status === 'failed';

  async function finishNote(): Promise<void> {
    setIsFinishing(true);
    const status = await form.flushNote();
    setIsFinishing(false);
    if (status === 'saved') {
      showSavedEntry(navigation, form.values.id);
    } else if (status === 'empty') {
      navigation.goBack();
    } else if (status === 'draft') {
      setInvalidSubmitCount(count => count + 1);
    }
  }

  return (
    <Screen
      title={formatEditorTitle('note', source.target.entryId)}
      subtitle={t(`note.status.${form.status}`)}
      onClose={navigation.goBack}
      footer={
        <>
          {hasFailed && (
            <Banner tone="error" message={t('editor.saveFailed')} />
          )}
          <Button
            label={t(hasFailed ? 'common.tryAgain' : 'editor.save.note')}
            isBusy={isFinishing}
            onPress={finishNote}
          />
        </>
      }
    >
      <ScrollBody invalidSubmitCount={invalidSubmitCount}>
        <TextField
          label={t('note.text')}
          isLabelHidden
          placeholder={t('note.placeholder')}
          minLineCount={11}
          autoFocus
          {...form.bindField('body')}
        />
        <DateAndTitleFields form={form} />
        <AttachmentFields form={form} />
      </ScrollBody>
      <LeaveNoteDialog flushNote={form.flushNote} />
    </Screen>
  );
}
