import { useIsFocused } from '@react-navigation/native';
import type { FormikValues } from 'formik';
import { useEffect, useRef, useState } from 'react';
import type { DraftTarget } from '../../domain/draft';
import type { ValidationIssue } from '../../domain/validation';
import { deleteAudioFiles } from '../../operations/deleteAudioFiles';
import { recordFailure } from '../../operations/OperationContext';
import { useOperationContext } from '../useAppRuntime';
import { useStableCallback } from '../useStableCallback';
import { useAutosave } from './useAutosave';
import { useDraftStorage, type DraftStatus } from './useDraftStorage';
import { useFormFields, type FormFields } from './useFormFields';
import { useListChange } from './useListChange';

/** The starting state of a form. */
export interface FormSource<Values> {
  target: DraftTarget;
  initialValues: Values;
  /** Whether `initialValues` comes from a stored draft. */
  isResumed: boolean;
}

interface DraftFormOptions<Values> {
  listIssues(values: Values): ValidationIssue[];
  listAudioFileNames?(values: Values): string[];
  /** Must delete the draft in its own transaction, and reject only when nothing was written. */
  save(values: Values): Promise<void>;
  /** Navigates away. Called after the save, once the screen is focused. */
  onSaved(): void;
}

export type FormStatus = 'editing' | 'saving' | 'failed' | 'saved' | 'closed';

export interface DraftForm<Values> extends FormFields<Values> {
  status: FormStatus;
  draftStatus: DraftStatus;
  hasChanges: boolean;
  invalidSubmitCount: number;
  submitForm(): Promise<void>;
  /** Writes the draft now and resolves whether that succeeded. */
  keepDraft(): Promise<boolean>;
  /** Deletes the draft and stops autosaving. */
  discardDraft(): Promise<void>;
  /** Calls `onSaved` without saving, for a record that was deleted together with its draft. */
  finishForm(): void;
}

// Issues that typing can cause. The others appear only after an attempt to save.
const LIVE_ISSUE_CODES = ['tooLong', 'tooMany'];

/** A form that validates, keeps a draft in the database, and saves once. */
export function useDraftForm<Values extends FormikValues>(
  source: FormSource<Values>,
  options: DraftFormOptions<Values>,
): DraftForm<Values> {
  const context = useOperationContext();
  const storage = useDraftStorage<Values>(
    source.target,
    source.isResumed ? 'saved' : 'none',
  );
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  const [status, setStatus] = useState<FormStatus>('editing');
  // Refs change before the next render, so they also stop a second tap in the same frame.
  const isEditableRef = useRef(true);
  const hasSubmittedRef = useRef(false);

  const fields = useFormFields(source.initialValues, values =>
    options
      .listIssues(values)
      .filter(
        ({ code }) =>
          hasSubmittedRef.current || LIVE_ISSUE_CODES.includes(code),
      ),
  );
  const hasChanges = source.isResumed || fields.isDirty;
  const audioFileNames = options.listAudioFileNames?.(fields.values) ?? [];
  const keepDraft = useStableCallback(() =>
    storage.writeDraft(fields.values, audioFileNames),
  );

  const updateDraft = useStableCallback(() =>
    hasChanges ? keepDraft() : storage.deleteDraft([]),
  );

  function updateStatus(nextStatus: FormStatus): void {
    isEditableRef.current = nextStatus === 'editing' || nextStatus === 'failed';
    setStatus(nextStatus);
  }

  useAutosave(fields.values, () => {
    if (isEditableRef.current) {
      updateDraft();
      fields.validateFields();
    }
  });

  // A recording can end after the app entered the background, where the autosave timer does not run.
  useListChange(audioFileNames, async removedFileNames => {
    if (isEditableRef.current) {
      await updateDraft();
      await deleteAudioFiles(context, removedFileNames);
    }
  });

  const submitForm = useStableCallback(async () => {
    if (!isEditableRef.current) {
      return;
    }
    hasSubmittedRef.current = true;
    updateStatus('saving');
    try {
      if (await fields.validateFields()) {
        await options.save(fields.values);
        context.services.haptics.trigger('success');
        updateStatus('saved');
        return;
      }
      setInvalidSubmitCount(count => count + 1);
      updateStatus('editing');
    } catch {
      recordFailure(context, 'write');
      updateStatus('failed');
    }
    // An autosave that fell during the attempt was skipped.
    await updateDraft();
  });

  const isFocused = useIsFocused();
  const handleSaved = useStableCallback(options.onSaved);
  useEffect(() => {
    if (status === 'saved' && isFocused) {
      handleSaved();
    }
  }, [status, isFocused, handleSaved]);

  return {
    ...fields,
    status,
    draftStatus: storage.status,
    hasChanges,
    invalidSubmitCount,
    submitForm,
    keepDraft,
    finishForm: () => updateStatus('saved'),
    async discardDraft() {
      updateStatus('closed');
      await storage.deleteDraft(audioFileNames);
    },
  };
}
