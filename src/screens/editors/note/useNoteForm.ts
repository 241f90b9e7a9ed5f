import { useEffect, useState } from 'react';
import { listAudioFileNames } from '../../../domain/audioNote';
import { listEntryIssues } from '../../../domain/entry/entryValidation';
import { useAutosave } from '../../../hooks/form/useAutosave';
import type { FormSource } from '../../../hooks/form/useDraftForm';
import {
  useFormFields,
  type FormFields,
} from '../../../hooks/form/useFormFields';
import { useListChange } from '../../../hooks/form/useListChange';
import { useOperationContext } from '../../../hooks/useAppRuntime';
import { useLifecycleChange } from '../../../hooks/useLifecycleChange';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useDateFormatter } from '../../../i18n/dateFormatter';
import {
  createNoteWriter,
  type NoteInput,
  type NoteWriteResult,
} from '../../../operations/createNoteWriter';
import { deleteAudioFiles } from '../../../operations/deleteAudioFiles';
import { recordFailure } from '../../../operations/OperationContext';
import { formatDefaultTitle } from '../frame/editorText';

type NoteStatus = NoteWriteResult | 'failed';

export interface NoteForm extends FormFields<NoteInput> {
  /** The result of the latest write. */
  status: NoteStatus;
  /** Writes any unwritten change now. It never rejects. */
  flushNote(): Promise<NoteStatus>;
}

function getInitialStatus({
  isResumed,
  target,
}: FormSource<NoteInput>): NoteStatus {
  if (isResumed) {
    return 'draft';
  }
  return target.entryId === undefined ? 'empty' : 'saved';
}

/** A form that saves its note while the user types. */
export function useNoteForm(source: FormSource<NoteInput>): NoteForm {
  const context = useOperationContext();
  const dateFormatter = useDateFormatter();
  const fields = useFormFields(source.initialValues, values =>
    listEntryIssues(values, context.services.clock.getNow()),
  );
  const [writeNote] = useState(() =>
    createNoteWriter(context, source.initialValues, source.target),
  );
  const [lastWrite, setLastWrite] = useState({
    values: fields.values,
    status: getInitialStatus(source),
  });

  const flushNote = useStableCallback(async (): Promise<NoteStatus> => {
    const { values } = fields;
    if (values === lastWrite.values && lastWrite.status !== 'failed') {
      return lastWrite.status;
    }
    let status: NoteStatus;
    try {
      status = await writeNote(
        values,
        formatDefaultTitle('note', values.occurrence, dateFormatter),
      );
    } catch {
      recordFailure(context, 'write');
      status = 'failed';
    }
    setLastWrite({ values, status });
    return status;
  });

  useAutosave(fields.values, flushNote);
  // The user may have left the app to free storage.
  useLifecycleChange(() => lastWrite.status === 'failed' && flushNote());

  // A recording can end after the app has entered the background, where the autosave timer does not run.
  useListChange(
    listAudioFileNames(fields.values.audioNotes),
    async removedFileNames => {
      await flushNote();
      await deleteAudioFiles(context, removedFileNames);
    },
  );

  const validateFields = useStableCallback(fields.validateFields);
  useEffect(() => {
    validateFields();
  }, [lastWrite, validateFields]);

  return { ...fields, status: lastWrite.status, flushNote };
}
