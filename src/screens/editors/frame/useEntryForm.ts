import type { FieldProps } from '../../../components';
import { listAudioFileNames } from '../../../domain/audioNote';
import type { DetailsByType, EntryType } from '../../../domain/entry/entry';
import type { EntryInput } from '../../../domain/entry/entryInput';
import { listEntryIssues } from '../../../domain/entry/entryValidation';
import {
  useDraftForm,
  type DraftForm,
  type FormSource,
} from '../../../hooks/form/useDraftForm';
import { useOperationContext } from '../../../hooks/useAppRuntime';
import { useDateFormatter } from '../../../i18n/dateFormatter';
import { saveEntry } from '../../../operations/saveEntry';
import {
  showSavedEntry,
  useStackNavigation,
} from '../../shared/useStackNavigation';
import { formatDefaultTitle, formatEditorTitle } from './editorText';

export interface EditorProps<Type extends EntryType> {
  source: FormSource<EntryInput<Type>>;
}

export interface EntryForm<Type extends EntryType> extends DraftForm<
  EntryInput<Type>
> {
  screenTitle: string;
  bindDetail<Key extends keyof DetailsByType[Type] & string>(
    key: Key,
  ): FieldProps<DetailsByType[Type][Key]>;
}

export function useEntryForm<Type extends EntryType>(
  source: FormSource<EntryInput<Type>>,
): EntryForm<Type> {
  const context = useOperationContext();
  const navigation = useStackNavigation();
  const dateFormatter = useDateFormatter();
  const { id, type } = source.initialValues;

  const form = useDraftForm(source, {
    listIssues: values =>
      listEntryIssues(values, context.services.clock.getNow()),
    listAudioFileNames: values => listAudioFileNames(values.audioNotes),
    save: values =>
      saveEntry(context, values, {
        defaultTitle: formatDefaultTitle(
          type,
          values.occurrence,
          dateFormatter,
        ),
        draftTarget: source.target,
      }),
    onSaved: () => showSavedEntry(navigation, id),
  });

  return {
    ...form,
    screenTitle: formatEditorTitle(type, source.target.entryId),
    bindDetail: key => form.bindPath(`details.${key}`),
  };
}
