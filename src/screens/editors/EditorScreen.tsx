import type { ComponentType, ReactElement } from 'react';
import type { EntryRecord } from '../../database/entryRecord';
import type { DraftTarget } from '../../domain/draft';
import type { EntryType } from '../../domain/entry/entry';
import {
  convertToEntryInput,
  createEntryInput,
  createRepeatInput,
  type EntryInput,
} from '../../domain/entry/entryInput';
import { useServices } from '../../hooks/useAppRuntime';
import { useDateFormatter } from '../../i18n/dateFormatter';
import type { StackParams, StackScreenProps } from '../../navigation/routes';
import { DraftGate } from '../shared/DraftGate';
import { EntryRecordGate } from '../shared/EntryRecordGate';
import { TarotEditor } from '../tarot/TarotEditor';
import { VoiceEditor } from '../voice/VoiceEditor';
import { DreamEditor } from './dream/DreamEditor';
import { formatDefaultTitle, formatEditorTitle } from './frame/editorText';
import type { EditorProps } from './frame/useEntryForm';
import { NoteEditor } from './note/NoteEditor';
import { RitualEditor } from './ritual/RitualEditor';
import { SigilEditor } from './sigil/SigilEditor';
import { SpellEditor } from './spell/SpellEditor';

const EDITORS: { [Type in EntryType]: ComponentType<EditorProps<Type>> } = {
  spell: SpellEditor,
  ritual: RitualEditor,
  dream: DreamEditor,
  sigil: SigilEditor,
  tarot: TarotEditor,
  note: NoteEditor,
  voice: VoiceEditor,
};

function TypedEditor<Type extends EntryType>({
  source,
}: EditorProps<Type>): ReactElement {
  const Editor: ComponentType<EditorProps<Type>> =
    EDITORS[source.initialValues.type];
  return <Editor source={source} />;
}

/** `record` is the entry to edit or to repeat. */
function LoadedEditor({
  params,
  record,
}: {
  params: StackParams['Editor'];
  record?: EntryRecord;
}): ReactElement {
  const { clock, random } = useServices();
  const dateFormatter = useDateFormatter();
  const target: DraftTarget = {
    kind: 'entry',
    entryType: params.type,
    entryId: params.entryId,
  };

  function createValues(): EntryInput {
    if (!record) {
      return createEntryInput(params.type, random.createId(), clock.getNow());
    }
    const { entry } = record;
    const input = params.entryId
      ? convertToEntryInput<EntryType>(entry, record)
      : createRepeatInput<EntryType>(
          entry,
          record,
          clock.getNow(),
          random.createId,
        );
    // A default title is cleared, so that it follows a change of date.
    return entry.title === formatDefaultTitle(entry.type, entry, dateFormatter)
      ? { ...input, title: '' }
      : input;
  }

  return (
    <DraftGate
      title={formatEditorTitle(params.type, params.entryId)}
      target={target}
      createValues={createValues}
      shouldResumeDraft={params.shouldResumeDraft}
    >
      {source => <TypedEditor source={source} />}
    </DraftGate>
  );
}

export function EditorScreen({
  route: { params },
}: StackScreenProps<'Editor'>): ReactElement {
  const entryId = params.entryId ?? params.sourceEntryId;
  if (entryId === undefined) {
    return <LoadedEditor params={params} />;
  }
  return (
    <EntryRecordGate
      title={formatEditorTitle(params.type, params.entryId)}
      entryId={entryId}
    >
      {record => <LoadedEditor params={params} record={record} />}
    </EntryRecordGate>
  );
}
