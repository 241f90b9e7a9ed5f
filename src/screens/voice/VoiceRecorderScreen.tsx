import type { ReactElement } from 'react';
import { ENTRY_TYPE_ICONS, ListRow, RowGroup, Section } from '../../components';
import {
  listAudioFileNames,
  listAudioNoteIssues,
} from '../../domain/audioNote';
import type { Entry } from '../../domain/entry/entry';
import { useDraftForm, type FormSource } from '../../hooks/form/useDraftForm';
import { useOperationContext } from '../../hooks/useAppRuntime';
import { t } from '../../i18n';
import { useDateFormatter } from '../../i18n/dateFormatter';
import type { StackScreenProps } from '../../navigation/routes';
import { attachAudioNotes } from '../../operations/audioNotes';
import { DraftGate } from '../shared/DraftGate';
import { EntryRecordGate } from '../shared/EntryRecordGate';
import { FormScreen } from '../shared/FormScreen';
import {
  showSavedEntry,
  useStackNavigation,
} from '../shared/useStackNavigation';
import { RecorderGate, type AudioFormValues } from './recorder/RecorderGate';
import { VoiceNotesField } from './VoiceNotesField';

function AttachmentForm({
  entry,
  source,
}: {
  entry: Entry;
  source: FormSource<AudioFormValues>;
}): ReactElement {
  const context = useOperationContext();
  const navigation = useStackNavigation();
  const { formatDate } = useDateFormatter();
  const form = useDraftForm(source, {
    listIssues: ({ audioNotes }) =>
      listAudioNoteIssues(audioNotes, { isRequired: true }),
    listAudioFileNames: ({ audioNotes }) => listAudioFileNames(audioNotes),
    save: ({ audioNotes }) => attachAudioNotes(context, entry.id, audioNotes),
    onSaved: () => showSavedEntry(navigation, entry.id),
  });
  return (
    <RecorderGate form={form}>
      <FormScreen
        form={form}
        title={t('voice.title')}
        saveLabel={t('voice.attach')}
      >
        <VoiceNotesField {...form.bindField('audioNotes')} />
        <Section title={t('voice.attachTo')}>
          <RowGroup>
            <ListRow
              icon={ENTRY_TYPE_ICONS[entry.type]}
              title={entry.title}
              caption={formatDate(entry, 'date')}
            />
          </RowGroup>
        </Section>
      </FormScreen>
    </RecorderGate>
  );
}

/** Records voice notes and attaches them to a saved entry. */
export function VoiceRecorderScreen({
  route,
}: StackScreenProps<'VoiceRecorder'>): ReactElement {
  const { entryId, shouldResumeDraft } = route.params;
  const title = t('voice.title');
  return (
    <EntryRecordGate title={title} entryId={entryId}>
      {({ entry }) => (
        <DraftGate<AudioFormValues>
          title={title}
          target={{ kind: 'voiceNote', entryId }}
          createValues={() => ({ audioNotes: [] })}
          shouldResumeDraft={shouldResumeDraft}
        >
          {source => <AttachmentForm entry={entry} source={source} />}
        </DraftGate>
      )}
    </EntryRecordGate>
  );
}
